import { DISMISSAL_DAYS } from '@daybench/rules/recommendations/recommendationRules';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dismissRecommendation } from '../../api/recommendationApi';
import { useSubmit } from '../../data/useSubmit';
import { showSuccessToast } from '../../feedback/toasts';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { openTicketForm } from '../../tickets/openTicketForm';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconHeading } from '../ui/IconHeading';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

const APPEARANCES = {
  unresolvedAlert: { icon: 'bell-alert-outline', tone: 'error' },
  recurringAlerts: { icon: 'repeat', tone: 'warning' },
  repeatTickets: { icon: 'wrench-outline', tone: 'warning' },
  warrantyEnding: { icon: 'shield-alert-outline', tone: 'primary' },
  oldDevice: { icon: 'update', tone: 'secondary' },
};

export function RecommendationCard({ recommendation: { id, kind, device, deviceId, alertId, values } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const enterprise = useEnterprise();
  const dismissal = useSubmit(() => dismissRecommendation(enterprise.id, id), {
    onSuccess: () => showSuccessToast(t('recommendations.dismissed', { days: DISMISSAL_DAYS })),
  });
  const title = t(`recommendations.kinds.${kind}.title`);
  const date = values.date && formatDate(values.date, 'dateWithYear');
  const reason = t(`recommendations.kinds.${kind}.reason`, { ...values, date });
  const action = alertId
    ? { label: t('recommendations.viewAlert'), onPress: () => router.push(`/alerts/${alertId}`) }
    : {
        label: t('help.createTicket'),
        onPress: () => openTicketForm({ device, deviceId, problem: `${title}\n${reason}` }),
      };

  return (
    <View role="group" aria-label={`${title}, ${device}`} style={styles.card}>
      <IconHeading {...APPEARANCES[kind]} title={title}>
        <AppText tone="neutral">{device}</AppText>
      </IconHeading>
      <AppText>{reason}</AppText>
      <SubmitError submission={dismissal} />
      <Row style={styles.actions}>
        <ActionButton
          variant="text"
          label={t('recommendations.dismiss')}
          isBusy={dismissal.isSubmitting}
          onPress={dismissal.submit}
        />
        <ActionButton variant="secondary" {...action} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
