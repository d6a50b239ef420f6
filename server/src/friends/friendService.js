import { pageByName } from '../members/nameSearch.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createFriendStore } from './friendStore.js';

const MAX_FRIEND_COUNT = 1000;

export function createFriendService({ database, hooks, realtime, services }) {
  const store = createFriendStore(database);

  hooks.on('user.deleted', ({ userId }) => {
    for (const friendId of store.listFriendIds(userId)) removeFriend({ id: userId }, friendId);
  });

  function listFriends(user, query) {
    const filter = { userId: user.id, status: query.status ?? null };
    return pageByName(query, (page) => store.listFriends({ ...page, ...filter }), 'userId');
  }

  function viewFriend(user, friendId) {
    const friend = store.findFriend(user.id, friendId);
    if (!friend) throw new NotFoundError();
    return friend;
  }

  function publishFriendship(userId, friendId) {
    realtime.publishEvent([userId], 'friend.updated', { userId: friendId });
    realtime.publishEvent([friendId], 'friend.updated', { userId });
  }

  function notifyFriend(user, friendId, type) {
    publishFriendship(user.id, friendId);
    services.notifications.notifyUsers({
      userIds: [friendId],
      type,
      values: { name: user.name },
      path: `/friends/${user.id}`,
    });
  }

  /** Asking again changes nothing, and two people who ask each other become friends. */
  function requestFriendship(user, friendId) {
    const existing = store.findFriend(user.id, friendId);
    if (existing?.status === 'pending' && existing.requesterId === friendId)
      return acceptRequest(user, friendId);
    if (existing) return existing;
    if ([user.id, friendId].some((id) => store.listFriendIds(id).length >= MAX_FRIEND_COUNT))
      throw new ConflictError('tooManyFriends', { limit: MAX_FRIEND_COUNT });
    store.insertRequest(user.id, friendId);
    notifyFriend(user, friendId, 'friendRequested');
    return viewFriend(user, friendId);
  }

  function acceptRequest(user, friendId) {
    const { status, requesterId } = viewFriend(user, friendId);
    if (status !== 'pending') throw new ConflictError();
    if (requesterId === user.id) throw new ForbiddenError();
    store.markAccepted(user.id, friendId);
    notifyFriend(user, friendId, 'friendAccepted');
    return viewFriend(user, friendId);
  }

  /** Ends a friendship, or declines or withdraws a request. */
  function removeFriend(user, friendId) {
    const friend = viewFriend(user, friendId);
    store.deleteFriendship(user.id, friendId);
    if (friend.status === 'accepted') hooks.emit('friend.removed', { userId: user.id, friendId });
    publishFriendship(user.id, friendId);
    return friend;
  }

  return {
    areFriends: (userId, otherId) => store.findFriend(userId, otherId)?.status === 'accepted',
    findFriend: store.findFriend,
    listFriends,
    viewFriend,
    requestFriendship,
    acceptRequest,
    removeFriend,
  };
}
