import { checkFunding, getTicket, listTickets } from '../api/serviceTicketApi';
import { useDebouncedValue } from '../data/useDebouncedValue';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['ticket.updated', 'enterprise.updated'];

export function useTickets(view) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['tickets', view],
    load: ({ cursor }) => listTickets(enterprise.id, { view, cursor }),
    refreshOn,
  });
}

export function useTicket(ticketId) {
  return useResource({ key: ['ticket', ticketId], load: () => getTicket(ticketId), refreshOn });
}

/** Whether the customer could pay the quote being typed. `typedCents` is undefined while it is not an amount. */
export function useFunding(ticketId, typedCents) {
  const quoteCents = useDebouncedValue(typedCents);
  return useResource({
    key: ['ticketFunding', ticketId, quoteCents],
    load: () => checkFunding(ticketId, quoteCents),
    refreshOn: ['account.updated', 'provider.updated'],
    isEnabled: quoteCents !== undefined,
    isTransient: true,
  });
}
