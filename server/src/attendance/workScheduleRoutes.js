import {
  calendarDayParamsSchema,
  calendarDaySchema,
  exemptMembersSchema,
  namedShiftSchema,
} from '@daybench/rules/attendance/attendanceSchemas';
import { pageQuerySchema } from '@daybench/rules/commonSchemas';

export function registerWorkScheduleRoutes(api, { workSchedules, shifts }) {
  api.get('/enterprises/:enterpriseId/work-schedule', {}, ({ user, params }) =>
    workSchedules.viewOwnSchedule(user, params.enterpriseId),
  );
  api.put(
    '/enterprises/:enterpriseId/calendar/:date',
    { params: calendarDayParamsSchema, body: calendarDaySchema },
    ({ user, params, body }) =>
      workSchedules.setCalendarDay(user, params.enterpriseId, params.date, body.working),
  );
  api.delete(
    '/enterprises/:enterpriseId/calendar/:date',
    { params: calendarDayParamsSchema },
    ({ user, params }) => workSchedules.setCalendarDay(user, params.enterpriseId, params.date, null),
  );

  api.get('/enterprises/:enterpriseId/shifts', { query: pageQuerySchema }, ({ user, params, query }) =>
    shifts.listShifts(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/shifts',
    { body: namedShiftSchema, status: 201 },
    ({ user, params, body }) => shifts.createShift(user, params.enterpriseId, body),
  );
  api.get('/shifts/:shiftId', {}, ({ user, params }) => shifts.viewShift(user, params.shiftId));
  api.put('/shifts/:shiftId', { body: namedShiftSchema }, ({ user, params, body }) =>
    shifts.updateShift(user, params.shiftId, body),
  );
  api.delete('/shifts/:shiftId', {}, ({ user, params }) => shifts.deleteShift(user, params.shiftId));

  api.get('/enterprises/:enterpriseId/exempt-members', {}, ({ user, params }) =>
    shifts.viewExemptMembers(user, params.enterpriseId),
  );
  api.put(
    '/enterprises/:enterpriseId/exempt-members',
    { body: exemptMembersSchema },
    ({ user, params, body }) => shifts.setExemptMembers(user, params.enterpriseId, body.memberIds),
  );
}
