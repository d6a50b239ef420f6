import { listPartyIds } from '@daybench/rules/requests/requestActions';
import { ConflictError, ForbiddenError } from '../platform/errors.js';

const toChatSource = (request) => ({
  sourceType: 'request',
  sourceId: request.id,
  memberIds: listPartyIds(request),
});

/** The one group chat of a request, whose members are its requester and approvers. */
export function createRequestChatService({ services }) {
  function openChat(user, requestId) {
    const request = services.requestViews.requireRequest(user, requestId);
    if (!listPartyIds(request).includes(user.id)) throw new ForbiddenError();
    if (request.status === 'draft') throw new ConflictError();
    const chatId = services.chats.openSourceChat({
      ...toChatSource(request),
      enterpriseId: request.enterpriseId,
      ownerId: request.requesterId,
      // Neither the leave type nor the reason may show in a chat list.
      title: request.requesterName,
      path: `/requests/${requestId}`,
    });
    return services.chats.viewChat(user, chatId);
  }

  return { openChat, syncMembers: (request) => services.chats.syncSourceChat(toChatSource(request)) };
}
