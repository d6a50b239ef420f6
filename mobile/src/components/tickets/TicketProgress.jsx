import { VISIT_STATUSES } from '@daybench/rules/tickets/ticketTransitions';
import { toEpochMs } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../session/serverClock';
import { SPACING } from '../../theme/tokens';
import { describeTicketStatus, formatVisit } from '../../tickets/ticketText';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';
import { ProcessSteps } from './ProcessSteps';
import { StatusComment } from './StatusComment';
import { TicketChatButton } from './TicketChatButton';

/** Where the ticket stands in the standard process, and what happens next. */
export function TicketProgress({ ticket, isProviderMissing }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const now = useNow();
  const { status } = ticket;
  const hasUpcomingVisit = VISIT_STATUSES.includes(status) && toEpochMs(ticket.visitEnd) > now;
  const side = ticket.viewerRoles.includes('customer') ? 'customer' : 'provider';

  function renderNextStep() {
    if (status === 'open' && isProviderMissing)
      return <Notice tone="warning" message={t('tickets.noProvider')} />;
    return <AppText tone="neutral">{t(`tickets.nextSteps.${side}.${status}`)}</AppText>;
  }

  return (
    <Panel>
      <View style={styles.heading}>
        <Row style={styles.caption}>
          <AppText tone="neutral">{t('tickets.number', { number: ticket.number })}</AppText>
          <StatusTag {...describeTicketStatus(ticket, t)} />
        </Row>
        <AppText role="heading" aria-level={2} variant="titleLarge" selectable>
          {ticket.device}
        </AppText>
      </View>
      {status !== 'cancelled' && <ProcessSteps status={status} />}
      {!ticket.endedAt && renderNextStep()}
      {!ticket.endedAt && <StatusComment log={ticket.log} />}
      {hasUpcomingVisit && (
        <Notice
          icon="calendar-clock-outline"
          message={t('tickets.upcomingVisit', { time: formatVisit(ticket, formatInstant) })}
        />
      )}
      <TicketChatButton ticket={ticket} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  caption: { justifyContent: 'space-between' },
});
