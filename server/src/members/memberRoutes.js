import { searchQuerySchema } from '@daybench/rules/commonSchemas';
import { handoverSchema, memberQuerySchema, memberUpdateSchema } from '@daybench/rules/members/memberSchemas';

const MEMBER_PATH = '/enterprises/:enterpriseId/members/:userId';

export function registerMemberRoutes(api, { absences, handover, members, memberships }) {
  api.get('/enterprises/:enterpriseId/members', { query: memberQuerySchema }, ({ user, params, query }) =>
    members.listMembers(user, params.enterpriseId, query),
  );
  api.get(
    '/enterprises/:enterpriseId/former-members',
    { query: searchQuerySchema },
    ({ user, params, query }) => members.listFormerMembers(user, params.enterpriseId, query),
  );
  api.get(MEMBER_PATH, {}, ({ user, params }) =>
    absences.viewMemberWithAbsence(user, params.enterpriseId, params.userId),
  );
  api.patch(MEMBER_PATH, { body: memberUpdateSchema }, ({ user, params, body }) =>
    memberships.updateMember(user, params.enterpriseId, params.userId, body),
  );
  api.delete(MEMBER_PATH, {}, ({ user, params }) =>
    memberships.removeMember(user, params.enterpriseId, params.userId),
  );
  api.post(`${MEMBER_PATH}/readmit`, {}, ({ user, params }) =>
    memberships.readmitMember(user, params.enterpriseId, params.userId),
  );
  api.get(`${MEMBER_PATH}/handover`, {}, ({ user, params }) =>
    handover.viewHandover(user, params.enterpriseId, params.userId),
  );
  api.post(`${MEMBER_PATH}/handover`, { body: handoverSchema }, ({ user, params, body }) =>
    handover.transferItem(user, params.enterpriseId, params.userId, body),
  );
  api.post('/enterprises/:enterpriseId/leave', {}, ({ user, params }) =>
    memberships.leaveEnterprise(user, params.enterpriseId),
  );
}
