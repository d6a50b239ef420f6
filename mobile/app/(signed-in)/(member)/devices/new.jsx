import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createDevice } from '../../../../src/api/deviceApi';
import { DeviceForm } from '../../../../src/components/devices/DeviceForm';
import { Screen } from '../../../../src/components/ui/Screen';
import { useEnterprise } from '../../../../src/session/sessionStore';

const BLANK_DEVICE = { name: '', type: 'computer', ownerId: null, purchaseDate: null, warrantyEndDate: null };

export default function NewDeviceScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const { enterpriseId = enterprise.id } = useLocalSearchParams();
  return (
    <Screen title={t('devices.new')}>
      <DeviceForm
        device={{ ...BLANK_DEVICE, enterpriseId }}
        saveDevice={(input) => createDevice(enterpriseId, input)}
      />
    </Screen>
  );
}
