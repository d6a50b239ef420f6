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
    ({ user, params, query }) => attendanceBoard.viewBoard(user, params.enterpriseId, query.date),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/sheet',
    { query: monthQuerySchema },
    ({ user, params, query }) => attendanceSheets.viewSheet(user, params.enterpriseId, query.month),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/days',
    { query: figureDaysQuerySchema },
    ({ user, params, query }) => attendanceSheets.listFigureDays(user, params.enterpriseId, query),
  );
  api.get(
    '/enterprises/:enterpriseId/attendance/export',
    { query: exportQuerySchema },
    ({ user, params, query }) => attendanceSheets.exportMonth(user, params.enterpriseId, query),
  );
}
