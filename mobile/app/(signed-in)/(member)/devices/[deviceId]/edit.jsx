import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { updateDevice } from '../../../../../src/api/deviceApi';
import { DeviceForm } from '../../../../../src/components/devices/DeviceForm';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { useDevice } from '../../../../../src/devices/deviceResources';

export default function EditDeviceScreen() {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams();
  const resource = useDevice(deviceId, { needsFreshData: true });
  return (
    <Screen title={t('devices.edit')}>
      <ResourceContent resource={resource}>
        {(device) => <DeviceForm device={device} saveDevice={(input) => updateDevice(deviceId, input)} />}
      </ResourceContent>
    </Screen>
  );
}
