import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DeviceSearchList } from '../../../../src/components/devices/DeviceSearchList';
import { ScopeSelector } from '../../../../src/components/devices/ScopeSelector';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { Screen } from '../../../../src/components/ui/Screen';
import { useMonitoringScope } from '../../../../src/devices/useMonitoringScope';

export default function DeviceListScreen() {
  const { t } = useTranslation();
  const scope = useMonitoringScope();
  const addDevice = () => router.push(`/devices/new?enterpriseId=${scope.enterpriseId}`);
  const empty = scope.canManage
    ? { message: t('devices.emptyForManager'), actionLabel: t('devices.new'), onAction: addDevice }
    : { message: t('devices.emptyForMember') };

  return (
    <Screen
      title={t('devices.title')}
      actions={
        scope.canManage && <IconAction isFilled icon="plus" label={t('devices.new')} onPress={addDevice} />
      }
    >
      <ScopeSelector scope={scope} />
      <DeviceSearchList
        enterpriseId={scope.enterpriseId}
        empty={empty}
        onSelect={({ id }) => router.push(`/devices/${id}`)}
      />
    </Screen>
  );
}
