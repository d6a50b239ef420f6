import { createAttendanceDayService } from './attendanceDayService.js';
import { registerAttendanceRoutes } from './attendanceRoutes.js';
import { createBoardService } from './boardService.js';
import { createMemberAttendanceService } from './memberAttendanceService.js';
import { createMissingPunchService } from './missingPunchService.js';
import { createPunchService } from './punchService.js';
import { createSheetService } from './sheetService.js';
import { createShiftService } from './shiftService.js';
import { registerWorkScheduleRoutes } from './workScheduleRoutes.js';
import { createWorkScheduleService } from './workScheduleService.js';

export function registerAttendanceArea(context) {
  context.services.workSchedules = createWorkScheduleService(context);
  context.services.shifts = createShiftService(context);
  context.services.punches = createPunchService(context);
  context.services.attendanceDays = createAttendanceDayService(context);
  context.services.memberAttendance = createMemberAttendanceService(context);
  context.services.missingPunches = createMissingPunchService(context);
  context.services.attendanceBoard = createBoardService(context);
  context.services.attendanceSheets = createSheetService(context);
  registerWorkScheduleRoutes(context.api, context.services);
  registerAttendanceRoutes(context.api, context.services);
}
