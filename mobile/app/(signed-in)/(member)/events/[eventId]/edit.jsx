import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { updateEvent } from '../../../../../src/api/eventApi';
import { EventForm } from '../../../../../src/components/events/EventForm';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { useDeviceStore } from '../../../../../src/device/deviceStore';
import { getStoredEventValues, toOccurrenceInput } from '../../../../../src/events/eventFormValues';
import { goBack } from '../../../../../src/navigation/navigationActions';
import { useCalendarEvent } from '../../../../../src/schedule/scheduleResources';

export default function EditEventScreen() {
  const { t } = useTranslation();
  const { eventId, occurrence: occurrenceDate } = useLocalSearchParams();
  const timeZone = useDeviceStore((state) => state.timeZone);
  const resource = useCalendarEvent(eventId, occurrenceDate, { needsFreshData: true });
  const isOccurrence = Boolean(occurrenceDate);
  const isSeries = !isOccurrence && resource.data?.repeat;
  return (
    <Screen title={isSeries ? t('events.editSeries') : t('events.edit')}>
      <ResourceContent resource={resource}>
        {(event) => (
          <EventForm
            eventId={eventId}
            isOccurrence={isOccurrence}
            defaultValues={getStoredEventValues(
              isOccurrence ? { ...event, ...event.occurrence, repeat: null } : event,
              timeZone,
            )}
            submitLabel={t('common.save')}
            saveEvent={(input) =>
              updateEvent(eventId, occurrenceDate, isOccurrence ? toOccurrenceInput(input) : input)
            }
            onSaved={() => goBack(event.occurrence.path)}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
