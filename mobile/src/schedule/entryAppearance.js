import { MODE_ICONS } from '../meetings/meetingText';

const APPEARANCE_BY_KIND = {
  event: { icon: 'calendar-blank-outline', tone: 'primary' },
  meeting: { icon: 'video-outline', tone: 'primary' },
  visit: { icon: 'wrench-outline', tone: 'warning' },
  task: { icon: 'flag-outline', tone: 'success' },
  leave: { icon: 'beach', tone: 'secondary' },
  dayOff: { icon: 'calendar-remove-outline', tone: 'neutral' },
  workingDay: { icon: 'briefcase-outline', tone: 'warning' },
};

/** Returns `{ icon, tone, textStyle }` of a schedule entry. */
export function getEntryAppearance({ kind, response, meetingMode }) {
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  if (response === 'declined')
    return { icon, tone: 'neutral', textStyle: { textDecorationLine: 'line-through' } };
  return { icon: MODE_ICONS[meetingMode] ?? icon, tone };
}

export function getAgendaKey({ kind, id, date, startDate }) {
  return `${kind}/${id}/${date ?? startDate}`;
}

export function getEntryTitle(entry, t) {
  return entry.title ?? t(`schedule.kinds.${entry.kind}`);
}
