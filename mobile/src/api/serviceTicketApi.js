import { TICKET_ACTIONS } from '@daybench/rules/tickets/ticketSchemas';
import { http } from './httpClient';

export const listTickets = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/tickets`, query);
export const createTicket = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/tickets`, input);
export const getTicket = (ticketId) => http.get(`/tickets/${ticketId}`);
export const sendTicketAction = (ticketId, action, input) =>
  http.post(`/tickets/${ticketId}/${TICKET_ACTIONS[action].path}`, input);
export const checkFunding = (ticketId, quoteCents) =>
  http.get(`/tickets/${ticketId}/funding`, { quoteCents });
export const openTicketChat = (ticketId) => http.post(`/tickets/${ticketId}/chat`);
export const startRemoteSession = (ticketId) => http.post(`/tickets/${ticketId}/remote-session`);
