import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '../../devices/deviceIcons';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function DeviceRow({ device, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={device.name}
      subtitle={`${t(`devices.types.${device.type}`)} · ${device.ownerName ?? t('devices.shared')}`}
      leading={<IconTile icon={DEVICE_ICONS[device.type]} />}
      onPress={onPress}
    />
  );
}
