import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AttendeeList } from '../../../../../src/components/events/AttendeeList';
import { EventLinks } from '../../../../../src/components/events/EventLinks';
import { EventSummary } from '../../../../../src/components/events/EventSummary';
import { OwnerActions } from '../../../../../src/components/events/OwnerActions';
import { ReminderPermissionNotice } from '../../../../../src/components/events/ReminderPermissionNotice';
import { ResponseActions } from '../../../../../src/components/events/ResponseActions';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../../src/components/ui/ScrollContent';
import { useMarkRecordRead } from '../../../../../src/notifications/useMarkRecordRead';
import { useCalendarEvent } from '../../../../../src/schedule/scheduleResources';
import { useCurrentUser } from '../../../../../src/session/sessionStore';

export default function EventScreen() {
  const { t } = useTranslation();
  const { eventId, occurrence: occurrenceDate } = useLocalSearchParams();
  const user = useCurrentUser();
  const resource = useCalendarEvent(eventId, occurrenceDate);
  useMarkRecordRead(`/events/${eventId}`);

  function renderFooter(event) {
    if (event.occurrence.isCancelled) return null;
    const attendee = event.attendees.find(({ userId }) => userId === user.id);
    return attendee ? (
      <ResponseActions event={event} response={attendee.response} />
    ) : (
      <OwnerActions event={event} />
    );
  }

  return (
    <Screen title={t('events.detailTitle')}>
      <ResourceContent resource={resource}>
        {(event) => (
          <ScrollContent footer={renderFooter(event)} onRefresh={resource.reload}>
            <EventSummary event={event} />
            {event.reminderMin !== null && !event.occurrence.isCancelled && <ReminderPermissionNotice />}
            <EventLinks event={event} isOwner={event.ownerId === user.id} />
            {event.attendees.length > 0 && <AttendeeList event={event} />}
          </ScrollContent>
        )}
      </ResourceContent>
    </Screen>
  );
}
