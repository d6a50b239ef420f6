import { listPartyIds } from '@daybench/rules/requests/requestActions';
import { toIso } from '@daybench/rules/time';
import { createRequestLogStore } from './requestLogStore.js';

/** Makes a change to a request known: on its timeline, in inboxes and on the socket. `user` is the actor. */
export function createRequestEventService({ database, clock, realtime, services }) {
  const logStore = createRequestLogStore(database);

  function appendLogEntry(user, requestId, entry) {
    logStore.insertEntry({ ...entry, requestId, actorId: user.id, at: toIso(clock.now()) });
  }

  function sendNotification(user, request, { kind, recipientIds }) {
    services.notifications.notifyUsers({
      userIds: recipientIds.filter((userId) => userId !== user.id),
      enterpriseId: request.enterpriseId,
      type: `request.${kind}`,
      values: { requester: request.requesterName, actor: user.name, type: `requestTypes.${request.type}` },
      path: `/requests/${request.id}`,
      mailCategory: 'approvals',
    });
  }

  /** Refreshes the screens of everyone who sees the request, and returns it as `user` sees it. */
  function publishChange(user, requestId, formerApproverIds = []) {
    const request = services.requestViews.viewRequest(user, requestId);
    const { enterpriseId } = request;
    const adminIds = request.status === 'draft' ? [] : services.members.listAdminIds(enterpriseId);
    const partyIds = [...listPartyIds(request), ...formerApproverIds].filter((userId) =>
      services.members.findMember(enterpriseId, userId),
    );
    realtime.publishEvent([...partyIds, ...adminIds], 'request.updated', { id: requestId, enterpriseId });
    return request;
  }

  return { appendLogEntry, sendNotification, publishChange };
}
