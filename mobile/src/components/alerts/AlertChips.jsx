import { useTranslation } from 'react-i18next';
import { getAlertAppearance } from '../../alerts/alertAppearance';
import { Row } from '../ui/Row';
import { StatusChip } from '../ui/StatusChip';

export function AlertChips({ alert, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <StatusChip label={t(`alerts.levels.${alert.level}`)} tone={getAlertAppearance(alert).tone} />
      {alert.resolvedAt && <StatusChip label={t('alerts.resolved')} tone="success" />}
      {children}
    </Row>
  );
}
