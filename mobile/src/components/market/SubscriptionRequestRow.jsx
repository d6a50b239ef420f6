import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { approveSubscription } from '../../api/marketApi';
import { joinDetails } from '../../contacts/directoryEntries';
import { useSubmit } from '../../data/useSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';
import { SubmitError } from '../ui/SubmitError';
import { SubscriptionRejectDialog } from './SubscriptionRejectDialog';

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'error', ended: 'neutral' };

export function SubscriptionRequestRow({ request, scope }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useSubmit(() => approveSubscription(request.id));
  const status = request.endedAt ? 'ended' : request.status;
  const canDecide = useEnterprise().role === 'admin' && status === 'pending';

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="titleMedium">{request.appName}</AppText>
          <AppText tone="neutral">
            {joinDetails(request.requesterName, formatInstant(request.createdAt, 'dateWithYear'))}
          </AppText>
        </View>
        <StatusTag label={t(`market.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <AppText variant="bodyLarge">{request.reason}</AppText>
      {request.decidedBy && (
        <AppText tone="neutral">
          {joinDetails(t('market.decidedBy', { name: request.deciderName }), request.comment)}
        </AppText>
      )}
      {canDecide && scope && <AppText tone="neutral">{t('market.scope', { scope })}</AppText>}
      <SubmitError submission={approval} />
      {canDecide && (
        <Row minItemWidth={120}>
          <ActionButton
            variant="secondary"
            isDestructive
            label={t('market.reject')}
            onPress={() => setIsRejecting(true)}
          />
          <ActionButton
            label={t('market.approve')}
            isBusy={approval.isSubmitting}
            onPress={approval.submit}
          />
        </Row>
      )}
      {isRejecting && <SubscriptionRejectDialog request={request} onClose={() => setIsRejecting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.sm },
  titles: { flex: 1 },
});
