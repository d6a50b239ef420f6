import { useTranslation } from 'react-i18next';
import { getAlertAppearance } from '../../alerts/alertAppearance';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function AlertChips({ alert, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <StatusTag label={t(`alerts.levels.${alert.level}`)} tone={getAlertAppearance(alert).tone} />
      {alert.resolvedAt && <StatusTag label={t('alerts.resolved')} tone="success" />}
      {children}
    </Row>
  );
}
