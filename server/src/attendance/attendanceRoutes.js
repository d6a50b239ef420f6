import {
  boardQuerySchema,
  exportQuerySchema,
  figureDaysQuerySchema,
  memberMonthQuerySchema,
  monthQuerySchema,
  punchCreateSchema,
  punchQuerySchema,
  workDayQuerySchema,
} from '@daybench/rules/attendance/attendanceSchemas';
import { serializeInTimeSlices } from '../platform/timeSlices.js';

export function registerAttendanceRoutes(
  api,
  { punches, memberAttendance, attendanceBoard, attendanceSheets },
) {
  api.get('/enterprises/:enterpriseId/punches', { query: punchQuerySchema }, ({ user, params, query }) =>
    punches.listPunches(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/punches',
    { body: punchCreateSchema, status: 201 },
    ({ user, params, body }) => punches.createPunch(user, params.enterpriseId, body),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/today',
    { query: workDayQuerySchema },
    ({ user, params, query }) => memberAttendance.viewOwnWorkDay(user, params.enterpriseId, query.at),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/month',
    { query: memberMonthQuerySchema },
    ({ user, params, query }) => memberAttendance.viewMonth(user, params.enterpriseId, query),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/board',
    { query: boardQuerySchema },
    async ({ user, params, query }) =>
      serializeInTimeSlices(await attendanceBoard.viewBoard(user, params.enterpriseId, query.date), 'people'),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/sheet',
    { query: monthQuerySchema },
    async ({ user, params, query }) =>
      serializeInTimeSlices(
        await attendanceSheets.viewSheet(user, params.enterpriseId, query.month),
        'people',
      ),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/days',
    { query: figureDaysQuerySchema },
    ({ user, params, query }) => attendanceSheets.listFigureDays(user, params.enterpriseId, query),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/export',
    { query: exportQuerySchema },
    async ({ user, params, query }) =>
      serializeInTimeSlices(await attendanceSheets.exportMonth(user, params.enterpriseId, query), 'items'),
  );
}
