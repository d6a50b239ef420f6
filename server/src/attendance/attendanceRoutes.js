import { punchCreateSchema, punchQuerySchema } from '@daybench/rules/attendance/attendanceSchemas';

export function registerAttendanceRoutes(api, { punches }) {
  api.get('/enterprises/:enterpriseId/punches', { query: punchQuerySchema }, ({ user, params, query }) =>
    punches.listPunches(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/punches',
    { body: punchCreateSchema, status: 201 },
    ({ user, params, body }) => punches.createPunch(user, params.enterpriseId, body),
  );
  api.get('/enterprises/:enterpriseId/attendance/today', {}, ({ user, params }) =>
    punches.getToday(user, params.enterpriseId),
  );
}
