import { getShortfallCents } from '@daybench/rules/ledger/shortfall';

import { formatTicketTitle } from '@daybench/rules/tickets/ticketTitle';
import { SYSTEM_ACTOR } from './ticketLogService.js';

/** Who is notified of each event, on each side. An event without a row notifies nobody. */
const NOTICES = {
  created: { provider: ['staff'], isMailed: true },
  assigned: { provider: ['agent'], isMailed: true },
  unassigned: { provider: ['admins'] },
  handedOver: { customer: ['requester'], isMailed: true },
  quoted: { customer: ['requester'], isMailed: true },
  quoteUnfunded: { customer: ['admins'], isMailed: true },
  quoteFunded: { customer: ['requester'], isMailed: true },
  paid: { customer: ['requester', 'admins'], provider: ['agent'], isMailed: true },
  visitSet: { customer: ['requester'], isMailed: true },
  started: { customer: ['requester'] },
  finished: { customer: ['requester'], isMailed: true },
  releaseWarning: { customer: ['requester'], isMailed: true },
  confirmed: { provider: ['agent'] },
  timedOut: { customer: ['requester'], provider: ['agent'] },
  disputed: { provider: ['agent', 'admins'], isMailed: true },
  reworkOrdered: { customer: ['requester'], provider: ['agent'], isMailed: true },
  splitOffered: { customer: ['requester'], isMailed: true },
  splitAccepted: { provider: ['agent', 'admins'] },
  cancelled: { customer: ['requester'], provider: ['agent'], isMailed: true },
};

export function createTicketNotifier({ services }) {
  const { members, enterprises, notifications } = services;

  function listCustomerIds({ enterpriseId, requesterId }, group) {
    // The admins stand in for a requester who has left.
    const isForRequester = group === 'requester' && members.findMember(enterpriseId, requesterId);
    return isForRequester ? [requesterId] : members.listAdminIds(enterpriseId);
  }

  function listProviderIds({ agentId }, group) {
    if (group === 'staff') return services.provider.listStaffIds();
    if (group === 'admins') return services.provider.listAdminIds();
    return agentId && services.provider.findStaffMember(agentId) ? [agentId] : [];
  }

  function notifyEvent(ticket, actor, { event, values }) {
    const { customer = [], provider = [], isMailed } = NOTICES[event] ?? {};
    const { timeZone } = enterprises.getEnterprise(ticket.enterpriseId);

    function notifySide(enterpriseId, userIds, outsiderId) {
      notifications.notifyUsers({
        userIds: userIds.filter((userId) => userId !== actor.id),
        enterpriseId,
        type: `ticket.${event}`,
        values: {
          ...values,
          ticket: formatTicketTitle(ticket),
          customer: ticket.enterpriseName,
          actor: actor.name,
          releaseAt: { at: ticket.releaseAt, timeZone },
        },
        path: `/tickets/${ticket.id}`,
        mailCategory: isMailed ? 'tickets' : undefined,
        outsiderId,
      });
    }

    const customerIds = customer.flatMap((group) => listCustomerIds(ticket, group));
    const providerIds = provider
      .flatMap((group) => listProviderIds(ticket, group))
      .filter((userId) => !customerIds.includes(userId));
    notifySide(ticket.enterpriseId, customerIds);
    if (providerIds.length === 0) return;
    notifySide(enterprises.findProvider().id, providerIds, actor.side === 'customer' ? actor.id : undefined);
  }

  /** Only admins can have the account funded, so they are told of a quote that it cannot cover. */
  function notifyShortfall(ticket, actor) {
    const cents = getShortfallCents(services.accounts.getAccount(ticket.enterpriseId), ticket.quoteCents);
    const values = { amount: { cents, currency: ticket.currency } };
    if (cents > 0) notifyEvent(ticket, actor, { event: 'quoteUnfunded', values });
  }

  /** Tells the requester once the account covers a quote that `previousAccount` did not. */
  function notifyFunding(ticket, previousAccount) {
    const canPay = (account) => getShortfallCents(account, ticket.quoteCents) === 0;
    if (!canPay(previousAccount) && canPay(services.accounts.getAccount(ticket.enterpriseId)))
      notifyEvent(ticket, SYSTEM_ACTOR, { event: 'quoteFunded' });
  }

  return { notifyEvent, notifyShortfall, notifyFunding };
}
