import { MAX_GROUP_MEMBERS } from '@daybench/rules/chats/chatSchemas';
import { toIso } from '@daybench/rules/time';
import { FieldError } from '../platform/errors.js';
import { createChatMemberStore } from './chatMemberStore.js';
import { createChatStore } from './chatStore.js';

const DEFAULT_TITLE_NAME_COUNT = 3;
const CHAT_DEFAULTS = {
  title: null,
  ownerId: null,
  sourceType: 'none',
  sourceId: null,
  path: null,
  uniqueKey: null,
};

const getPairKey = (enterpriseId, userIds) => ['direct', enterpriseId, ...userIds.toSorted()].join('/');
const getSourceKey = ({ sourceType, sourceId }) => `${sourceType}/${sourceId}`;

export function assertGroupSize(memberIds) {
  if (new Set(memberIds).size > MAX_GROUP_MEMBERS) {
    throw new FieldError('memberIds', 'groupFull', { limit: MAX_GROUP_MEMBERS });
  }
}

export function createChatService({ database, clock, hooks, services }) {
  const store = createChatStore(database);
  const memberStore = createChatMemberStore(database);

  hooks.on('friend.removed', ({ userId, friendId }) => {
    const chat = store.findChat(getPairKey(null, [userId, friendId]));
    if (chat) services.chatMembers.publishChatUpdate(chat.id);
  });

  function insertChat(fields) {
    return store.insertChat({ ...CHAT_DEFAULTS, ...fields, createdAt: toIso(clock.now()) });
  }

  function viewChat(user, chatId) {
    const chat = services.chatList.requireChat(user, chatId);
    const canSend = services.chatMembers.canSend(user, chat, chat.memberIds);
    return { ...chat, canSend, members: memberStore.listMembers(chatId) };
  }

  function openDirectChat(enterpriseId, memberIds) {
    const uniqueKey = getPairKey(enterpriseId, memberIds);
    const chatId = store.findChat(uniqueKey)?.id ?? insertChat({ kind: 'direct', enterpriseId, uniqueKey });
    services.chatMembers.setMembers(chatId, memberIds, { isDirect: true });
    return chatId;
  }

  function buildDefaultTitle(memberIds) {
    const namedIds = memberIds.slice(0, DEFAULT_TITLE_NAME_COUNT);
    return namedIds.map((userId) => services.users.getUser(userId).name).join(', ');
  }

  function createChat(user, { kind, enterpriseId, memberIds: requestedIds, title }) {
    const otherIds = requestedIds.filter((userId) => userId !== user.id);
    services.chatMembers.assertReachable(user, enterpriseId, otherIds);
    if (otherIds.length === 0) throw new FieldError('memberIds', 'chatNeedsOthers');
    const memberIds = [user.id, ...otherIds];
    if (kind === 'direct') return viewChat(user, openDirectChat(enterpriseId, memberIds));
    const chatId = insertChat({
      kind,
      enterpriseId,
      ownerId: user.id,
      title: title || buildDefaultTitle(memberIds),
    });
    services.chatMembers.setMembers(chatId, memberIds);
    return viewChat(user, chatId);
  }

  /** Makes the chat of a request, event, team or ticket follow its source. Does nothing if there is no chat. */
  function syncSourceChat({ memberIds, title, ...source }) {
    const chat = store.findChat(getSourceKey(source));
    if (!chat) return;
    // A source keeps the people who have left its enterprise.
    const activeIds = memberIds.filter(
      (userId) => !chat.enterpriseId || services.members.findMember(chat.enterpriseId, userId),
    );
    assertGroupSize(activeIds);
    // Whoever sees a ticket sees all of its chat, so an agent who takes over can read what was agreed.
    services.chatMembers.setMembers(chat.id, activeIds, { sharesHistory: source.sourceType === 'ticket' });
    if (title && title !== chat.title) {
      store.updateTitle(chat.id, title);
      services.chatMembers.publishChatUpdate(chat.id);
    }
  }

  /** Creates or reuses the chat of a source, and returns its id. `path` is the app route that it links back to. */
  function openSourceChat(source) {
    const uniqueKey = getSourceKey(source);
    const chatId = store.findChat(uniqueKey)?.id ?? insertChat({ ...source, kind: 'group', uniqueKey });
    syncSourceChat(source);
    return String(chatId);
  }

  function updateSettings(user, chatId, changes) {
    const chat = { ...viewChat(user, chatId), ...changes };
    memberStore.updateSettings(chat.id, user.id, chat);
    services.chatMembers.publishChatUpdate(chat.id, [user.id]);
    return chat;
  }

  return { viewChat, createChat, openSourceChat, syncSourceChat, updateSettings };
}
