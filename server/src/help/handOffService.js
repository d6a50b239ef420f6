import { MINUTE_MS, toIso } from '@daybench/rules/time';
import { ForbiddenError } from '../platform/errors.js';
import { getTranslator } from '../platform/translator.js';
import { buildTranscript } from './transcript.js';

const QUEUE_TIMEOUT_MS = 10 * MINUTE_MS;
const TIMEOUT_JOB = 'helpChat.queueTimeout';

/** Takes a conversation from the bot to the provider: to its desk, or as a ticket. */
export function createHandOffService({ clock, jobs, services }) {
  const { helpChats } = services;

  jobs.defineJob(TIMEOUT_JOB, (chatId) => {
    const chat = helpChats.findChat(chatId);
    if (chat.status !== 'queued') return;
    services.notifications.notifyUsers({
      userIds: [chat.userId],
      enterpriseId: chat.enterpriseId,
      type: 'helpChat.ticket',
      path: `/tickets/${openTicket(chat, 'ticketUnanswered').id}`,
    });
  });

  /** Ends `chat`, so that it can open no second ticket. `kind` is the message that tells the user why. */
  function openTicket(chat, kind) {
    const requester = services.users.getUser(chat.userId);
    const ticket = services.tickets.createTicket(requester, chat.enterpriseId, {
      // A ticket needs a device, and a conversation names none.
      device: getTranslator(requester.locale)('helpTranscript.device'),
      problem: buildTranscript(helpChats.listMessages(chat.id, requester.locale), requester.locale),
      mode: 'remote',
    });
    helpChats.saveChat({ ...chat, status: 'ended', ticketId: ticket.id }, [{ sender: 'system', kind }]);
    return ticket;
  }

  function enqueueChat(chat, agentIds) {
    helpChats.saveChat({ ...chat, status: 'queued' }, [{ sender: 'system', kind: 'queued' }]);
    jobs.scheduleJob(TIMEOUT_JOB, chat.id, clock.now() + QUEUE_TIMEOUT_MS);
    services.notifications.notifyUsers({
      userIds: agentIds,
      enterpriseId: services.provider.findProvider().id,
      type: 'helpChat.queued',
      values: { name: chat.userName, enterprise: chat.enterpriseName },
      path: `/help/${chat.id}`,
    });
  }

  function requestAgent(user, chatId) {
    const chat = { ...helpChats.getBotChat(user, chatId), handedOffAt: toIso(clock.now()) };
    helpChats.saveChat(chat, [{ sender: 'user', senderId: user.id, kind: 'handOff' }]);
    const agentIds = services.provider.listStaffIds().filter((staffId) => staffId !== user.id);
    if (services.provider.isStaffed() && agentIds.length > 0) enqueueChat(chat, agentIds);
    else openTicket(chat, 'ticketUnstaffed');
  }

  /** For a user who prefers not to wait, or whose problem needs more than a chat. */
  function requestTicket(user, chatId) {
    const chat = helpChats.getOpenChat(user, chatId);
    if (chat.viewerSide !== 'user') throw new ForbiddenError();
    const handedOffChat = { ...chat, handedOffAt: chat.handedOffAt ?? toIso(clock.now()) };
    helpChats.saveChat(handedOffChat, [{ sender: 'user', senderId: user.id, kind: 'ticketRequest' }]);
    openTicket(handedOffChat, 'ticketOpened');
  }

  return { requestAgent, requestTicket };
}
