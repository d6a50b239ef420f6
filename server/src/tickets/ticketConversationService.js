import { formatTicketTitle } from '@daybench/rules/tickets/ticketTitle';
import { createParticipantStore } from './participantStore.js';

const toSource = (ticket) => ({ sourceType: 'ticket', sourceId: ticket.id });

/** A ticket's chat and remote session. The requester and the agent are in both, and other viewers may join. */
export function createTicketConversationService({ database, hooks, services }) {
  const store = createParticipantStore(database);

  hooks.on('ticket.changed', ({ ticket }) => syncParticipants(ticket));
  hooks.on('member.left', syncTicketsOfUser);
  hooks.on('member.roleChanged', syncTicketsOfUser);
  hooks.on('user.isVisible', ({ user, userId }) => isCounterpart(user.id, userId));

  function isCounterpart(viewerId, userId) {
    const canSeeTicket = (parties) => services.ticketAccess.canSeeTicket(viewerId, parties);
    return store.listParties(userId, viewerId).some(canSeeTicket) || store.hasSharedTicket(viewerId, userId);
  }

  /** Stores and returns the requester, the agent and `otherIds`, without those who cannot see the ticket. */
  function saveParticipants(ticket, otherIds) {
    const userIds = [...new Set([ticket.requesterId, ticket.agentId, ...otherIds])].filter(
      (userId) => userId && services.ticketAccess.canSeeTicket(userId, ticket),
    );
    store.replaceParticipants(ticket.id, userIds);
    return userIds;
  }

  function addParticipant(ticket, userId) {
    return saveParticipants(ticket, [...store.listParticipantIds(ticket.id), userId]);
  }

  function syncParticipants(ticket) {
    const previousIds = store.listParticipantIds(ticket.id);
    if (previousIds.length === 0) return;
    const memberIds = saveParticipants(ticket, previousIds);
    services.chats.syncSourceChat({ ...toSource(ticket), memberIds });
    const hasLostParticipant = previousIds.some((userId) => !memberIds.includes(userId));
    if (hasLostParticipant || ticket.status !== 'in_service')
      services.meetings.endSourceMeeting(toSource(ticket));
  }

  function syncTicketsOfUser({ userId }) {
    for (const ticketId of store.listTicketIds(userId)) {
      const ticket = services.tickets.findTicket(ticketId);
      if (!services.ticketAccess.canSeeTicket(userId, ticket)) syncParticipants(ticket);
    }
  }

  function openChat(user, ticketId) {
    const ticket = services.ticketAccess.requireVisibleTicket(user, ticketId);
    const chatId = services.chats.openSourceChat({
      ...toSource(ticket),
      enterpriseId: null,
      ownerId: user.id,
      memberIds: addParticipant(ticket, user.id),
      title: formatTicketTitle(ticket),
      path: `/tickets/${ticketId}`,
    });
    return services.chats.viewChat(user, chatId);
  }

  /** Rings the requester and the agent, or adds `user` to the session in progress. Returns the meeting. */
  function startRemoteSession(user, ticketId) {
    const { ticket, actor } = services.ticketActions.authorizeAction(user, ticketId, 'startRemoteSession');
    const partyIds = addParticipant(ticket, user.id).filter(
      (userId) => userId === ticket.requesterId || userId === ticket.agentId,
    );
    const liveMeeting = services.meetings.findSourceMeeting(toSource(ticket));
    if (!liveMeeting) services.ticketChanges.applyChange(ticket, actor, { event: 'remoteSessionStarted' });
    return services.meetings.saveSourceMeeting(user, {
      ...toSource(ticket),
      enterpriseId: null,
      title: formatTicketTitle(ticket),
      inviteeIds: [...partyIds, ...(liveMeeting?.inviteeIds ?? [])],
      mode: 'video',
    });
  }

  return { openChat, startRemoteSession };
}
