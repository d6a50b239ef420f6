import {
  fundingQuerySchema,
  queueQuerySchema,
  TICKET_ACTIONS,
  ticketCreateSchema,
  ticketQuerySchema,
} from '@daybench/rules/tickets/ticketSchemas';

export function registerTicketRoutes(api, { tickets, ticketActions, ticketConversations, desk }) {
  api.get('/enterprises/:enterpriseId/tickets', { query: ticketQuerySchema }, ({ user, params, query }) =>
    tickets.listTickets(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/tickets',
    { body: ticketCreateSchema, status: 201 },
    ({ user, params, body, locale }) => {
      const { id } = tickets.createTicket(user, params.enterpriseId, body);
      return tickets.viewTicket(user, id, locale);
    },
  );
  api.get('/tickets/:ticketId', {}, ({ user, params, locale }) =>
    tickets.viewTicket(user, params.ticketId, locale),
  );
  for (const [action, { path, schema }] of Object.entries(TICKET_ACTIONS)) {
    api.post(`/tickets/:ticketId/${path}`, { body: schema }, ({ user, params, body, locale }) => {
      ticketActions.performAction(user, params.ticketId, action, body);
      return tickets.viewTicket(user, params.ticketId, locale);
    });
  }
  api.post('/tickets/:ticketId/chat', {}, ({ user, params }) =>
    ticketConversations.openChat(user, params.ticketId),
  );
  api.post('/tickets/:ticketId/remote-session', {}, ({ user, params }) =>
    ticketConversations.startRemoteSession(user, params.ticketId),
  );

  api.get('/tickets/:ticketId/funding', { query: fundingQuerySchema }, ({ user, params, query }) =>
    desk.checkFunding(user, params.ticketId, query.quoteCents),
  );
  api.get('/provider/tickets', { query: queueQuerySchema }, ({ user, query }) => desk.listQueue(user, query));
  api.get('/provider/ticket-counts', {}, ({ user }) => desk.countQueue(user));
  api.get('/provider/agents', {}, ({ user }) => desk.listAgents(user));
  api.get('/provider/metrics', {}, ({ user }) => desk.getMetrics(user));
}
