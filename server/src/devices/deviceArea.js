import { createDeviceAccessService } from './deviceAccessService.js';
import { registerDeviceRoutes } from './deviceRoutes.js';
import { createDeviceService } from './deviceService.js';

export function registerDeviceArea(context) {
  context.services.deviceAccess = createDeviceAccessService(context);
  context.services.devices = createDeviceService(context);
  registerDeviceRoutes(context.api, context.services);
}
