import { registerStationRoutes } from './stationRoutes.js';
import { createStationService } from './stationService.js';

export function registerStationArea(context) {
  context.services.stations = createStationService(context);
  registerStationRoutes(context.api, context.services);
}
