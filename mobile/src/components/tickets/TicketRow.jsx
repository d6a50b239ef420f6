import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { describePaymentStatus, describeTicketStatus } from '../../tickets/ticketText';
import { StatusTag } from '../ui/StatusTag';
import { TicketRowLayout } from './TicketRowLayout';

/** A ticket as its customer sees it in a list: the price, and where the money is. */
export function TicketRow({ ticket, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatter();
  const hasQuote = ticket.quoteCents !== null;
  return (
    <TicketRowLayout
      ticket={ticket}
      caption={`${ticket.requesterName} · ${formatInstant(ticket.createdAt, 'dateWithYear')}`}
      value={hasQuote && formatMoney(ticket.quoteCents, ticket.currency)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <StatusTag {...describeTicketStatus(ticket, t)} />
      <StatusTag {...describePaymentStatus(ticket, t)} />
    </TicketRowLayout>
  );
}
