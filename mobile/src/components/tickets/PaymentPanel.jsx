import { toEpochMs } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../session/serverClock';
import { describePaymentStatus, formatTimeSpan } from '../../tickets/ticketText';
import { PaymentInstructions } from '../ledger/PaymentInstructions';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';
import { MoneyFlow } from './MoneyFlow';

export function PaymentPanel({ ticket, provider }) {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatter();
  const now = useNow();
  const { status, releaseAt, refundableAt, splitRefundCents, shortfallCents } = ticket;
  const formatAmount = (cents) => formatMoney(cents, ticket.currency);
  const isCustomer = ticket.viewerRoles.includes('customer');

  return (
    <Panel>
      <View>
        <Row style={styles.heading}>
          <AppText variant="headlineSmall">{formatAmount(ticket.quoteCents)}</AppText>
          <StatusTag {...describePaymentStatus(ticket, t)} style={styles.chip} />
        </Row>
        {status !== 'cancelled' && (
          <AppText tone="neutral">
            {t(isCustomer ? 'tickets.chargedToYou' : 'tickets.chargedToCustomer')}
          </AppText>
        )}
      </View>
      {ticket.paymentStatus !== 'unpaid' && <MoneyFlow ticket={ticket} />}
      {Boolean(releaseAt) && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={t('tickets.releaseCountdown', {
            duration: formatTimeSpan(toEpochMs(releaseAt) - now, t),
            time: formatInstant(releaseAt, 'dateTime'),
          })}
        />
      )}
      {status === 'paid' && isCustomer && (
        <AppText tone="neutral">
          {t('tickets.refundableFrom', { time: formatInstant(refundableAt, 'dateTime') })}
        </AppText>
      )}
      {status === 'disputed' && splitRefundCents !== null && (
        <Notice
          icon="call-split"
          message={t('tickets.splitOffer', { refund: formatAmount(splitRefundCents) })}
        />
      )}
      {shortfallCents > 0 && (
        <>
          <Notice tone="warning" message={t('tickets.shortfall', { amount: formatAmount(shortfallCents) })} />
          {provider && <PaymentInstructions provider={provider} />}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  chip: { alignSelf: 'center' },
});
