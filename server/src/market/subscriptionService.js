import { toIso } from '@daybench/rules/time';
import { ConflictError, FieldError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createSubscriptionStore } from './subscriptionStore.js';

function localizeRequest({ appNames, ...request }, locale) {
  return { ...request, appName: appNames[locale] };
}

export function createSubscriptionService({ database, clock, services }) {
  const store = createSubscriptionStore(database);

  /** An admin sees every request, and anyone else their own. */
  function listRequests(user, enterpriseId, query, locale) {
    const isAdmin = services.members.requireMember(user, enterpriseId).role === 'admin';
    const selectRows = isAdmin ? store.listRequests : store.listOwnRequests;
    const filter = { enterpriseId, requesterId: user.id, status: query.status ?? null };
    return pageNewestFirst(
      query,
      (page) => selectRows({ ...filter, ...page }),
      (request) => localizeRequest(request, locale),
    );
  }

  /** Tells `recipientIds` of what `user` did to the request, and returns the request. */
  function publishChange(user, requestId, { type, recipientIds }) {
    const request = store.findRequest(requestId);
    const { enterpriseId, appId, appNames } = request;
    services.broadcasts.broadcastEvent(enterpriseId, 'subscription.updated', { enterpriseId, appId });
    services.notifications.notifyUsers({
      userIds: recipientIds.filter((id) => id !== user.id),
      enterpriseId,
      type,
      values: { name: user.name, app: appNames },
      path: '/market?view=requests',
      mailCategory: 'approvals',
    });
    return request;
  }

  function createRequest(user, enterpriseId, { appId, reason }, locale) {
    services.members.requireMember(user, enterpriseId);
    const app = services.market.findApp(appId);
    if (!app) throw new FieldError('appId', 'unknownMarketApp');
    const current = store.listCurrentRequests(enterpriseId).find((request) => request.appId === appId);
    if (current?.status === 'pending') throw new ConflictError('subscriptionPending');
    if (current) throw new ConflictError('alreadySubscribed');
    const id = createId();
    store.insertRequest({
      id,
      enterpriseId,
      appId,
      appNames: app.name,
      requesterId: user.id,
      reason,
      createdAt: toIso(clock.now()),
    });
    const notice = {
      type: 'subscriptionRequested',
      recipientIds: services.members.listAdminIds(enterpriseId),
    };
    return localizeRequest(publishChange(user, id, notice), locale);
  }

  function requireRequestAsAdmin(user, requestId) {
    const request = store.findRequest(requestId);
    if (!request) throw new NotFoundError();
    if (services.members.requireMember(user, request.enterpriseId).role === 'admin') return request;
    throw request.requesterId === user.id ? new ForbiddenError('adminOnly') : new NotFoundError();
  }

  function decideRequest(user, requestId, { status, comment }, locale) {
    const request = requireRequestAsAdmin(user, requestId);
    if (request.status !== 'pending') throw new ConflictError();
    store.updateRequest({
      ...request,
      status,
      comment: comment || null,
      decidedBy: user.id,
      decidedAt: toIso(clock.now()),
    });
    const type = status === 'approved' ? 'subscriptionApproved' : 'subscriptionRejected';
    return localizeRequest(
      publishChange(user, requestId, { type, recipientIds: [request.requesterId] }),
      locale,
    );
  }

  function endSubscription(user, requestId, locale) {
    const request = requireRequestAsAdmin(user, requestId);
    if (request.status !== 'approved' || request.endedAt) throw new ConflictError();
    store.updateRequest({ ...request, endedAt: toIso(clock.now()) });
    const notice = { type: 'subscriptionEnded', recipientIds: [request.requesterId] };
    return localizeRequest(publishChange(user, requestId, notice), locale);
  }

  return { listRequests, createRequest, decideRequest, endSubscription };
}
