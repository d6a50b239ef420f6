import { DAY_MS, toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { buildPage, decodeCursor, MAX_SORT_KEY, pageNewestFirst } from '../platform/paging.js';
import { createHelpChatStore } from './helpChatStore.js';

const IDLE_JOB = 'helpChat.idleTimeout';

/** Help conversations and who may see them. The status goes from bot through queued and agent to ended. */
export function createHelpChatService({ database, clock, hooks, jobs, realtime, services }) {
  const store = createHelpChatStore(database);

  hooks.on('member.left', ({ enterpriseId, userId }) => {
    const chat = store.findOpenChat(enterpriseId, userId);
    if (chat) closeChat(chat);
  });

  // Otherwise old questions to the bot would end up in the transcript of a later problem.
  jobs.defineJob(IDLE_JOB, (chatId) => closeChat(store.findChat(chatId)));

  /** Stores the state of `chat` with its new `messages`, and tells everyone who may see it. */
  function saveChat(chat, messages) {
    store.updateChat(chat);
    for (const message of messages)
      store.insertMessage({ ...message, chatId: chat.id, sentAt: toIso(clock.now()) });
    if (chat.status === 'bot') jobs.scheduleJob(IDLE_JOB, chat.id, clock.now() + DAY_MS);
    else jobs.cancelJob(IDLE_JOB, chat.id);
    const staffIds = chat.handedOffAt ? services.provider.listStaffIds() : [];
    const userIds = services.members.findMember(chat.enterpriseId, chat.userId) ? [chat.userId] : [];
    realtime.publishEvent([...userIds, ...staffIds], 'helpChat.updated', { id: chat.id });
  }

  function closeChat(chat) {
    saveChat({ ...chat, status: 'ended' }, [{ sender: 'system', kind: 'ended' }]);
  }

  /** Adds `viewerSide`, 'user' or 'agent'. Provider staff are the user in their own conversations. */
  function getVisibleChat(user, chatId) {
    const chat = store.findChat(chatId);
    if (chat?.userId === user.id) {
      services.members.requireMember(user, chat.enterpriseId);
      return { ...chat, viewerSide: 'user' };
    }
    if (!chat?.handedOffAt || !services.provider.findStaffMember(user.id)) throw new NotFoundError();
    return { ...chat, viewerSide: 'agent' };
  }

  function getOpenChat(user, chatId) {
    const chat = getVisibleChat(user, chatId);
    if (chat.status === 'ended') throw new ConflictError('helpChatEnded');
    return chat;
  }

  /** Returns the user's own conversation, provided that the bot still leads it. */
  function getBotChat(user, chatId) {
    const chat = getOpenChat(user, chatId);
    if (chat.viewerSide !== 'user') throw new ForbiddenError();
    if (chat.status !== 'bot') throw new ConflictError();
    return chat;
  }

  function listMessages(chatId, locale) {
    return store.listMessages(chatId).map(({ articleIds, ...message }) => ({
      ...message,
      articles: services.helpArticles.findArticles(articleIds, locale),
    }));
  }

  function viewChat(user, chatId, locale) {
    return { ...getVisibleChat(user, chatId), messages: listMessages(chatId, locale) };
  }

  /** Returns the id of the user's open conversation, and starts one if there is none. */
  function openChat(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    const chat = store.findOpenChat(enterpriseId, user.id);
    if (chat) return chat.id;
    const id = createId();
    store.insertChat({ id, enterpriseId, userId: user.id, createdAt: toIso(clock.now()) });
    return id;
  }

  function listOwnChats(user, enterpriseId, query) {
    services.members.requireMember(user, enterpriseId);
    return pageNewestFirst(query, (page) => store.listUserChats({ enterpriseId, userId: user.id, ...page }));
  }

  function viewLatestChat(user, enterpriseId, locale) {
    const [chat] = listOwnChats(user, enterpriseId, { limit: 1 }).items;
    return { chat: chat ? viewChat(user, chat.id, locale) : null };
  }

  /** The queue lists the longest wait first, and the other statuses the latest hand-off. */
  function listDeskChats(user, { status, cursor, limit }) {
    services.provider.requireStaff(user);
    const isOldestFirst = status === 'queued';
    const [handedOffAt, id] = decodeCursor(cursor, [isOldestFirst ? '' : MAX_SORT_KEY, '']);
    const rows = store.listDeskChats({ status, isOldestFirst, handedOffAt, id, limit });
    return buildPage(rows, limit, (chat) => [chat.handedOffAt, chat.id]);
  }

  return {
    findChat: store.findChat,
    listMessages,
    saveChat,
    getOpenChat,
    getBotChat,
    viewChat,
    viewLatestChat,
    openChat,
    endChat: (user, chatId) => closeChat(getOpenChat(user, chatId)),
    listOwnChats,
    listDeskChats,
  };
}
