import { registerAttendanceRoutes } from './attendanceRoutes.js';
import { createPunchService } from './punchService.js';
import { createWorkScheduleService } from './workScheduleService.js';

export function registerAttendanceArea(context) {
  context.services.workSchedules = createWorkScheduleService(context);
  context.services.punches = createPunchService(context);
  registerAttendanceRoutes(context.api, context.services);
}
