import { pageQuerySchema, searchQuerySchema } from '@daybench/rules/commonSchemas';
import { invitationCreateSchema } from '@daybench/rules/invitations/invitationSchemas';

export function registerInvitationRoutes(api, { invitations, invitees }) {
  const listPath = '/enterprises/:enterpriseId/invitations';
  const itemPath = '/invitations/:invitationId';
  api.get(listPath, { query: searchQuerySchema }, ({ user, params, query }) =>
    invitations.listInvitations(user, params.enterpriseId, query),
  );
  api.post(listPath, { body: invitationCreateSchema, status: 201 }, ({ user, params, body }) =>
    invitations.invitePerson(user, params.enterpriseId, body),
  );
  api.post(`${itemPath}/resend`, {}, ({ user, params }) =>
    invitations.resendInvitation(user, params.invitationId),
  );
  api.delete(itemPath, {}, ({ user, params }) => invitations.revokeInvitation(user, params.invitationId));
  api.get('/me/invitations', { query: pageQuerySchema }, ({ user, query }) =>
    invitees.listInvitations(user, query),
  );
  api.post(`${itemPath}/accept`, {}, ({ user, params }) =>
    invitees.acceptInvitation(user, params.invitationId),
  );
  api.post(`${itemPath}/decline`, {}, ({ user, params }) =>
    invitees.declineInvitation(user, params.invitationId),
  );
}
