import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getAlertAppearance } from '../../alerts/alertAppearance';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { StatusTag } from '../ui/StatusTag';
import { AlertChips } from './AlertChips';

export function AlertRow({ alert }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const repeatSuffix = alert.repeatCount > 0 ? ` · ×${alert.repeatCount + 1}` : '';
  return (
    <ListRow
      title={alert.device}
      leading={<IconTile {...getAlertAppearance(alert)} />}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    >
      <AppText numberOfLines={2}>{alert.text}</AppText>
      <AppText variant="bodySmall" tone="neutral">
        {formatInstant(alert.at, 'dateTime') + repeatSuffix}
      </AppText>
      <AlertChips alert={alert}>
        {!alert.readAt && !alert.resolvedAt && <StatusTag label={t('alerts.unread')} tone="secondary" />}
      </AlertChips>
    </ListRow>
  );
}
