import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createEvent } from '../../../../src/api/eventApi';
import { EventForm } from '../../../../src/components/events/EventForm';
import { Screen } from '../../../../src/components/ui/Screen';
import { useDeviceStore } from '../../../../src/device/deviceStore';
import { getNewEventValues } from '../../../../src/events/eventFormValues';
import { getNow } from '../../../../src/session/serverClock';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function NewEventScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const enterprise = useEnterprise();
  const timeZone = useDeviceStore((state) => state.timeZone);
  return (
    <Screen title={t('events.new')}>
      <EventForm
        defaultValues={getNewEventValues(params, getNow(), timeZone)}
        submitLabel={t('common.create')}
        saveEvent={(input) => createEvent(enterprise.id, { ...input, timeZone })}
        onSaved={(event) => router.replace(event.occurrence.path)}
      />
    </Screen>
  );
}
