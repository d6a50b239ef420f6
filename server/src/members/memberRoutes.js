import { searchQuerySchema } from '@daybench/rules/commonSchemas';
import { memberUpdateSchema } from '@daybench/rules/members/memberSchemas';

export function registerMemberRoutes(api, { members, memberships }) {
  api.get('/enterprises/:enterpriseId/members', { query: searchQuerySchema }, ({ user, params, query }) =>
    members.listMembers(user, params.enterpriseId, query),
  );
  api.patch(
    '/enterprises/:enterpriseId/members/:userId',
    { body: memberUpdateSchema },
    ({ user, params, body }) => memberships.updateMember(user, params.enterpriseId, params.userId, body),
  );
  api.delete('/enterprises/:enterpriseId/members/:userId', {}, ({ user, params }) =>
    memberships.removeMember(user, params.enterpriseId, params.userId),
  );
  api.post('/enterprises/:enterpriseId/leave', {}, ({ user, params }) =>
    memberships.leaveEnterprise(user, params.enterpriseId),
  );
}
