import { FieldError, NotFoundError } from '../platform/errors.js';
import { createChatMemberStore } from './chatMemberStore.js';

/** Who belongs to a chat, and the access guards of the chat area. */
export function createChatMemberService({ database, hooks, realtime, services }) {
  const store = createChatMemberStore(database);

  hooks.on('member.left', removeFromChats);
  hooks.on('user.deleted', removeFromChats);

  /** Returns `{ chatId, peerId, joinedSequence, lastSequence, enterpriseId }`, or throws 404. */
  function requireMembership(user, chatId) {
    const membership = store.findMembership(chatId, user.id);
    if (!membership) throw new NotFoundError();
    return membership;
  }

  /** Throws a 422 unless `userIds` are members of the enterprise or, without one, friends of `user`. */
  function assertReachable(user, enterpriseId, userIds) {
    if (enterpriseId) {
      services.members.requireMember(user, enterpriseId);
      services.members.assertActiveMembers(enterpriseId, userIds, 'memberIds');
    } else if (!userIds.every((userId) => services.friends.areFriends(user.id, userId))) {
      throw new FieldError('memberIds', 'chatNeedsFriend');
    }
  }

  /** A direct chat is read-only once the two are no longer colleagues, or no longer friends. */
  function canSend(user, { peerId, enterpriseId }, memberIds) {
    if (!peerId) return true;
    return (
      memberIds.includes(peerId) && Boolean(enterpriseId || services.friends.areFriends(user.id, peerId))
    );
  }

  function publishChatUpdate(chatId, userIds = store.listMemberIds(chatId)) {
    realtime.publishEvent(userIds, 'chat.updated', { id: String(chatId) });
  }

  /** Makes `memberIds` the chat's members, and announces any change to both old and new members. */
  function setMembers(chatId, memberIds, { isDirect = false, sharesHistory = false } = {}) {
    const currentIds = new Set(store.listMemberIds(chatId));
    const nextIds = new Set(memberIds);
    const addedIds = [...nextIds].filter((userId) => !currentIds.has(userId));
    const removedIds = [...currentIds].filter((userId) => !nextIds.has(userId));
    for (const userId of addedIds) {
      const peerId = isDirect ? memberIds.find((memberId) => memberId !== userId) : null;
      store.insertMember({ chatId, userId, peerId, sharesHistory: Number(sharesHistory) });
    }
    for (const userId of removedIds) store.removeMember(chatId, userId);
    if (addedIds.length + removedIds.length > 0) publishChatUpdate(chatId, [...currentIds, ...addedIds]);
  }

  function removeMember(chatId, userId) {
    // Published first, so that the removed member's app closes the chat.
    publishChatUpdate(chatId);
    store.removeMember(chatId, userId);
  }

  function removeFromChats({ userId, enterpriseId = null }) {
    for (const chatId of store.listChatIds(userId, enterpriseId)) removeMember(chatId, userId);
  }

  return {
    findMembership: store.findMembership,
    listMemberIds: store.listMemberIds,
    listReadCursors: store.listReadCursors,
    requireMembership,
    assertReachable,
    canSend,
    publishChatUpdate,
    setMembers,
    removeMember,
  };
}
