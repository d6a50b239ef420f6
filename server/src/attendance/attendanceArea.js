import { registerAttendanceRoutes } from './attendanceRoutes.js';
import { createPunchService } from './punchService.js';
import { createShiftService } from './shiftService.js';
import { registerWorkScheduleRoutes } from './workScheduleRoutes.js';
import { createWorkScheduleService } from './workScheduleService.js';

export function registerAttendanceArea(context) {
  context.services.workSchedules = createWorkScheduleService(context);
  context.services.shifts = createShiftService(context);
  context.services.punches = createPunchService(context);
  registerWorkScheduleRoutes(context.api, context.services);
  registerAttendanceRoutes(context.api, context.services);
}
