import { ForbiddenError, NotFoundError } from '../platform/errors.js';
import { assertGroupSize } from './chatService.js';
import { createChatStore } from './chatStore.js';

/** Management of the groups that people create themselves. */
export function createGroupService({ database, services }) {
  const store = createChatStore(database);

  function requireGroup(user, chatId) {
    const chat = services.chatList.requireChat(user, chatId);
    if (chat.kind === 'direct') throw new ForbiddenError();
    if (chat.sourceType !== 'none') throw new ForbiddenError('chatFollowsSource');
    return chat;
  }

  function requireOwnGroup(user, chatId) {
    const chat = requireGroup(user, chatId);
    if (chat.ownerId !== user.id) throw new ForbiddenError('groupOwnerOnly');
    return chat;
  }

  function renameGroup(user, chatId, title) {
    const { id } = requireOwnGroup(user, chatId);
    store.updateTitle(id, title);
    services.chatMembers.publishChatUpdate(id);
    return services.chats.viewChat(user, id);
  }

  function addMembers(user, chatId, userIds) {
    const chat = requireOwnGroup(user, chatId);
    const addedIds = userIds.filter((userId) => !chat.memberIds.includes(userId));
    const memberIds = [...chat.memberIds, ...addedIds];
    assertGroupSize(memberIds);
    services.chatMembers.assertReachable(user, chat.enterpriseId, addedIds);
    services.chatMembers.setMembers(chat.id, memberIds);
    return services.chats.viewChat(user, chat.id);
  }

  function leaveGroup(user, chatId) {
    const { id } = requireGroup(user, chatId);
    services.chatMembers.removeMember(id, user.id);
    return { id };
  }

  function removeMember(user, chatId, userId) {
    if (userId === user.id) return leaveGroup(user, chatId);
    const chat = requireOwnGroup(user, chatId);
    if (!chat.memberIds.includes(userId)) throw new NotFoundError();
    services.chatMembers.removeMember(chat.id, userId);
    return services.chats.viewChat(user, chat.id);
  }

  return { renameGroup, addMembers, removeMember, leaveGroup };
}
