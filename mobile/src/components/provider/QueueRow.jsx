import { DAY_MS, toEpochMs } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { describeTicketStatus, formatTimeSpan } from '../../tickets/ticketText';
import { TicketRowLayout } from '../tickets/TicketRowLayout';
import { AppText } from '../ui/AppText';
import { StatusTag } from '../ui/StatusTag';

/** A ticket in the provider's queue. Its age turns red after a day without a quote. */
export function QueueRow({ ticket, now, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const ageMs = now - toEpochMs(ticket.createdAt);
  const isOverdue = ticket.status === 'open' && ageMs > DAY_MS;
  return (
    <TicketRowLayout
      ticket={ticket}
      caption={`${ticket.enterpriseName} · ${ticket.requesterName}`}
      value={ticket.endedAt ? formatInstant(ticket.endedAt, 'dateWithYear') : formatTimeSpan(ageMs, t)}
      valueTone={isOverdue ? 'error' : 'neutral'}
      isSelected={isSelected}
      onPress={onPress}
    >
      <StatusTag {...describeTicketStatus(ticket, t)} />
      <AppText variant="bodySmall" tone="neutral" numberOfLines={1} style={styles.assignment}>
        {[t(`tickets.modes.${ticket.mode}`), ticket.agentName].filter(Boolean).join(' · ')}
      </AppText>
    </TicketRowLayout>
  );
}

const styles = StyleSheet.create({
  assignment: { flex: 1 },
});
