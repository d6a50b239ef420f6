import { formatTicketTitle, localizeTicketTitle } from '@daybench/rules/tickets/ticketTitle';

export function describeStatementLine({ kind, amountCents, reference, ticketNumber, device }, t) {
  const kindName = kind === 'transfer' && amountCents < 0 ? 'repayment' : kind;
  return {
    title: t(`ledger.kinds.${kindName}`),
    reference: reference ?? localizeTicketTitle(formatTicketTitle({ number: ticketNumber, device }), t),
  };
}
