import { MAX_PAGE_SIZE } from '@daybench/rules/pageLimits';
import { uploadFile } from './fileApi';
import { http } from './httpClient';

export const listSentInvitations = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/invitations`, query);
export const createInvitation = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/invitations`, input);
export const resendInvitation = (invitationId) => http.post(`/invitations/${invitationId}/resend`);
export const revokeInvitation = (invitationId) => http.delete(`/invitations/${invitationId}`);
export const listReceivedInvitations = () => http.get('/me/invitations', { limit: MAX_PAGE_SIZE });
export const acceptInvitation = (invitationId) => http.post(`/invitations/${invitationId}/accept`);
export const declineInvitation = (invitationId) => http.post(`/invitations/${invitationId}/decline`);

/** `params` are `dryRun`, `encoding` and `sheet`. */
export const importStaff = (enterpriseId, { file, ...params }) =>
  uploadFile(file, { url: `/enterprises/${enterpriseId}/members/import`, params });
