import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteDevice } from '../../../../../src/api/deviceApi';
import { DeviceHistory } from '../../../../../src/components/devices/DeviceHistory';
import { DeviceSummary } from '../../../../../src/components/devices/DeviceSummary';
import { ActionButton } from '../../../../../src/components/ui/ActionButton';
import { MenuButton } from '../../../../../src/components/ui/MenuButton';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../../src/components/ui/SubmitError';
import { useConfirmedSubmit } from '../../../../../src/data/useConfirmedSubmit';
import { useDevice } from '../../../../../src/devices/deviceResources';
import { goBack } from '../../../../../src/navigation/navigationActions';
import { useEnterprise } from '../../../../../src/session/sessionStore';
import { openTicketForm } from '../../../../../src/tickets/openTicketForm';

export default function DeviceScreen() {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams();
  const enterprise = useEnterprise();
  const resource = useDevice(deviceId);
  const deletion = useConfirmedSubmit(() => deleteDevice(deviceId), { onSuccess: () => goBack('/devices') });

  const question = {
    title: t('devices.delete'),
    message: t('devices.deleteWarning'),
    confirmLabel: t('common.delete'),
  };

  const menuItems = [
    {
      label: t('devices.edit'),
      icon: 'pencil-outline',
      onPress: () => router.push(`/devices/${deviceId}/edit`),
    },
    {
      label: t('devices.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deletion.confirm(question),
    },
  ];
  // A ticket is raised in the selected enterprise, which for provider staff is not the device's.
  const footer = resource.data?.enterpriseId === enterprise.id && (
    <ActionButton
      label={t('help.createTicket')}
      onPress={() => openTicketForm({ deviceId, device: resource.data.name })}
    />
  );

  return (
    <Screen
      title={t('devices.detailTitle')}
      actions={resource.data?.canEdit && <MenuButton items={menuItems} />}
    >
      <ResourceContent resource={resource}>
        {(device) => (
          <ScrollContent footer={footer} onRefresh={resource.reload}>
            <SubmitError submission={deletion} />
            <DeviceSummary device={device} />
            <DeviceHistory deviceId={deviceId} />
          </ScrollContent>
        )}
      </ResourceContent>
    </Screen>
  );
}
