import { getWarrantyStatus } from '@daybench/rules/devices/warranty';
import { useTranslation } from 'react-i18next';
import { useEnterpriseDate } from '../../attendance/useEnterpriseDate';
import { DEVICE_ICONS } from '../../devices/deviceIcons';
import { useFormatter } from '../../i18n/useFormatter';
import { DetailItem } from '../ui/DetailItem';
import { IconHeading } from '../ui/IconHeading';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

const WARRANTY_TONES = { active: 'success', ending: 'warning', expired: 'neutral' };

export function DeviceSummary({ device }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useEnterpriseDate();
  const warrantyStatus = getWarrantyStatus(device, today);
  const renderDate = (field) =>
    device[field] && (
      <DetailItem label={t(`devices.fields.${field}`)} value={formatDate(device[field], 'dateWithYear')} />
    );

  return (
    <Panel>
      <IconHeading icon={DEVICE_ICONS[device.type]} title={device.name}>
        {warrantyStatus && (
          <StatusTag label={t(`devices.warranty.${warrantyStatus}`)} tone={WARRANTY_TONES[warrantyStatus]} />
        )}
      </IconHeading>
      <Row minItemWidth={130}>
        <DetailItem label={t('devices.fields.type')} value={t(`devices.types.${device.type}`)} />
        <DetailItem label={t('devices.fields.owner')} value={device.ownerName ?? t('devices.shared')} />
        {renderDate('purchaseDate')}
        {renderDate('warrantyEndDate')}
        {device.hostname && <DetailItem label={t('devices.fields.hostname')} value={device.hostname} />}
      </Row>
    </Panel>
  );
}
