import { printDocument } from '../exports/printDocument';
import { describePaymentStatus, describeTicketStatus, formatVisit } from './ticketText';

const hasValue = ([, value]) => Boolean(value);

function describeLogEntry({ text, comment, files }) {
  return [text, comment, ...files.map((file) => file.name)].filter(Boolean).join('\n');
}

export function printServiceReport({ ticket, providerName, t, formatter }) {
  const { formatInstant, formatMoney } = formatter;
  const ticketFields = [
    [t('tickets.customer'), ticket.enterpriseName],
    [t('tickets.requester'), ticket.requesterName],
    [t('tickets.provider'), providerName],
    [t('tickets.agent'), ticket.agentName],
    [t('tickets.status'), describeTicketStatus(ticket, t).label],
    [t('tickets.problem'), ticket.problem],
    [t('tickets.mode'), t(`tickets.modes.${ticket.mode}`)],
    [t('tickets.address'), ticket.address],
    [t('tickets.station'), ticket.stationName],
    [t('tickets.visit'), ticket.visitStart && formatVisit(ticket, formatInstant)],
    [t('tickets.price'), ticket.quoteCents !== null && formatMoney(ticket.quoteCents, ticket.currency)],
    [t('tickets.payment'), describePaymentStatus(ticket, t).label],
  ];
  const logTable = {
    headers: [t('ledger.date'), t('ledger.actor'), t('tickets.step')],
    rows: ticket.log.map((entry) => [
      formatInstant(entry.at, 'dateTimeWithYear'),
      entry.actor,
      describeLogEntry(entry),
    ]),
  };
  return printDocument({
    title: t('tickets.reportTitle', { number: ticket.number }),
    subtitle: ticket.device,
    sections: [{ fields: ticketFields.filter(hasValue) }, { heading: t('tickets.log'), table: logTable }],
  });
}
