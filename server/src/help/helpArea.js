import { registerDeviceArea } from '../devices/deviceArea.js';

export function registerHelpArea(context) {
  registerDeviceArea(context);
}
