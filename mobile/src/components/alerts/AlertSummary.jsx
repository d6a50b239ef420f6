import { useTranslation } from 'react-i18next';
import { getAlertAppearance } from '../../alerts/alertAppearance';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';
import { IconHeading } from '../ui/IconHeading';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { AlertChips } from './AlertChips';

export function AlertSummary({ alert }) {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormatter();
  const isRepeated = alert.repeatCount > 0;
  const renderInstant = (field) => (
    <DetailItem label={t(`alerts.fields.${field}`)} value={formatInstant(alert[field], 'dateTime')} />
  );

  return (
    <Panel>
      <IconHeading {...getAlertAppearance(alert)} title={alert.device}>
        <AlertChips alert={alert} />
      </IconHeading>
      <AppText variant="bodyLarge" selectable>
        {alert.text}
      </AppText>
      <Row minItemWidth={130}>
        {renderInstant('at')}
        <DetailItem label={t('alerts.fields.source')} value={t(`alerts.sources.${alert.source}`)} />
        {isRepeated && renderInstant('lastReceivedAt')}
        {isRepeated && (
          <DetailItem label={t('alerts.fields.reportCount')} value={formatNumber(alert.repeatCount + 1)} />
        )}
        {alert.resolvedAt && renderInstant('resolvedAt')}
      </Row>
    </Panel>
  );
}
