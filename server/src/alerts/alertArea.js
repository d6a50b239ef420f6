import { createAlertIntakeService } from './alertIntakeService.js';
import { registerAlertRoutes } from './alertRoutes.js';
import { createAlertService } from './alertService.js';
import { registerMonitoringRoutes } from './monitoringRoutes.js';
import { createMonitoringService } from './monitoringService.js';

export function registerAlertArea(context) {
  context.services.monitoring = createMonitoringService(context);
  context.services.alertIntake = createAlertIntakeService(context);
  context.services.alerts = createAlertService(context);
  registerAlertRoutes(context.api, context.services);
  registerMonitoringRoutes(context.api, context.services);
}
