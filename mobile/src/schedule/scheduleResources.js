import { availabilitySchema } from '@daybench/rules/events/scheduleSchemas';
import { getMonthRange } from '@daybench/rules/time';
import { getEvent } from '../api/eventApi';
import { listAvailability, listScheduleEntries } from '../api/scheduleApi';
import { useResource } from '../data/useResource';
import { useDeviceStore } from '../device/deviceStore';
import { useEnterprise } from '../session/sessionStore';

/** The socket events after which a person's schedule entries are stale. */
export const SCHEDULE_EVENT_TYPES = [
  'event.updated',
  'meeting.updated',
  'ticket.updated',
  'task.updated',
  'request.updated',
  'enterprise.updated',
];

/** `month` is 'YYYY-MM'. */
export function useMonthSchedule(month) {
  const enterprise = useEnterprise();
  const timeZone = useDeviceStore((state) => state.timeZone);
  return useResource({
    key: ['monthSchedule', month, timeZone],
    load: () => listScheduleEntries(enterprise.id, { ...getMonthRange(month), timeZone }),
    refreshOn: SCHEDULE_EVENT_TYPES,
  });
}

export function useCalendarEvent(eventId, occurrenceDate, options) {
  return useResource({
    key: ['event', eventId, occurrenceDate ?? null],
    load: () => getEvent(eventId, occurrenceDate),
    refreshOn: ['event.updated', 'meeting.updated'],
    ...options,
  });
}

/** Loads nothing until `input` satisfies availabilitySchema. */
export function useAvailability(input) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['availability', input],
    load: () => listAvailability(enterprise.id, input),
    isEnabled: availabilitySchema.safeParse(input).success,
    isTransient: true,
  });
}
