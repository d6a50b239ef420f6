import { getDateRange } from '@daybench/rules/events/scheduleEntries';
import { toIso } from '@daybench/rules/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { useAvailability } from '../../schedule/scheduleResources';
import { useCurrentUser } from '../../session/sessionStore';
import { LoadError } from '../ui/LoadError';
import { Notice } from '../ui/Notice';

/** Warns of the people in `form` who are busy or away at its time. The event `eventId` itself does not count. */
export function AvailabilityNotice({ form, eventId }) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const user = useCurrentUser();
  const [attendees, isAllDay, start, end, startDate, endDate] = useWatch({
    control: form.control,
    name: ['attendees', 'isAllDay', 'start', 'end', 'startDate', 'endDate'],
  });
  const interval = isAllDay ? getDateRange(startDate, endDate, viewerTimeZone) : { start, end };
  const availability = useAvailability({
    userIds: [user.id, ...attendees.map(({ userId }) => userId)],
    start: toIso(interval.start),
    end: toIso(interval.end),
    excludedEventId: eventId,
  });

  function describeConflict({ userId, name }) {
    const status = availability.items.find((item) => item.userId === userId)?.status ?? 'free';
    if (status === 'free') return [];
    return [
      userId === user.id ? t(`events.ownConflicts.${status}`) : t(`events.conflicts.${status}`, { name }),
    ];
  }

  const lines = [{ userId: user.id }, ...attendees].flatMap(describeConflict);
  return lines.length > 0 ? (
    <Notice tone="warning" message={lines.join('\n')} />
  ) : (
    <LoadError resource={availability} />
  );
}
