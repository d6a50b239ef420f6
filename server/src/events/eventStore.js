import { MAX_EVENT_DAYS } from '@daybench/rules/events/eventSchemas';
import { DAY_MS } from '@daybench/rules/time';
import { getEventRange } from './occurrences.js';

// One day more, because an all-day event across a clock change lasts an extra hour.
const MAX_EVENT_MS = (MAX_EVENT_DAYS + 1) * DAY_MS;
const MAX_EVENTS_PER_INTERVAL = 2000;

const OCCURRENCE_COLUMNS = `
  events.id, events.enterprise_id AS enterpriseId, title, place, start_at AS start, end_at AS "end",
  start_date AS startDate, end_date AS endDate, time_zone AS timeZone, repeat, repeat_until AS repeatUntil,
  reminder_min AS reminderMin, meeting_mode AS meetingMode, cancelled_at AS cancelledAt, exceptions`;
const EVENT_COLUMNS = `
  ${OCCURRENCE_COLUMNS}, owner_id AS ownerId, owner.name AS ownerName, owner.avatar_url AS ownerAvatarUrl,
  chat_id AS chatId, events.created_at AS createdAt,
  (SELECT json_group_array(
     json_object('userId', users.id, 'name', users.name, 'avatarUrl', users.avatar_url, 'response', attendee.response)
     ORDER BY attendee.position)
   FROM event_participants AS attendee JOIN users ON users.id = attendee.user_id
   WHERE attendee.event_id = events.id AND attendee.position > 0) AS attendees`;
const SELECT_IN_INTERVAL = `
  SELECT ${OCCURRENCE_COLUMNS}, response FROM event_participants CROSS JOIN events ON events.id = event_id
  WHERE user_id = :userId AND range_end > :start AND range_start < :end AND cancelled_at IS NULL
    AND (:enterpriseId IS NULL OR events.enterprise_id = :enterpriseId)`;

function parseOccurrenceColumns(row) {
  return { ...row, isAllDay: row.startDate !== null, exceptions: JSON.parse(row.exceptions) };
}

function parseEventRow(row) {
  const attendees = JSON.parse(row.attendees);
  return { ...parseOccurrenceColumns(row), attendees, attendeeIds: attendees.map(({ userId }) => userId) };
}

export function createEventStore(database) {
  const upsertEvent = database.prepare(`
    INSERT INTO events (id, enterprise_id, owner_id, title, place, start_at, end_at, start_date, end_date,
      time_zone, repeat, repeat_until, reminder_min, created_at, exceptions)
    VALUES (:id, :enterpriseId, :ownerId, :title, :place, :start, :end, :startDate, :endDate,
      :timeZone, :repeat, :repeatUntil, :reminderMin, :createdAt, :exceptions)
    ON CONFLICT DO UPDATE SET owner_id = :ownerId, title = :title, place = :place, start_at = :start,
      end_at = :end, start_date = :startDate, end_date = :endDate, repeat = :repeat, repeat_until = :repeatUntil,
      reminder_min = :reminderMin, cancelled_at = :cancelledAt, exceptions = :exceptions`);
  const deleteParticipants = database.prepare('DELETE FROM event_participants WHERE event_id = ?');
  const insertParticipant = database.prepare(`
    INSERT INTO event_participants (event_id, position, user_id, response, enterprise_id, is_repeating,
      range_start, range_end)
    VALUES (:eventId, :position, :userId, :response, :enterpriseId, :repeat IS NOT NULL, :rangeStart, :rangeEnd)`);
  const updateResponse = database.prepare(
    'UPDATE event_participants SET response = ? WHERE event_id = ? AND user_id = ?',
  );
  const updateChatId = database.prepare('UPDATE events SET chat_id = ? WHERE id = ?');
  const updateMeetingMode = database.prepare('UPDATE events SET meeting_mode = ? WHERE id = ?');
  const selectEvent = database.prepare(`
    SELECT ${EVENT_COLUMNS} FROM events JOIN users AS owner ON owner.id = owner_id WHERE events.id = ?`);
  const selectPage = database.prepare(`
    SELECT ${EVENT_COLUMNS} FROM event_participants AS viewer
    CROSS JOIN events ON events.id = viewer.event_id JOIN users AS owner ON owner.id = owner_id
    WHERE viewer.user_id = :userId AND viewer.enterprise_id = :enterpriseId AND viewer.event_id < :beforeId
      AND cancelled_at IS NULL
    ORDER BY viewer.event_id DESC LIMIT :limit + 1`);
  const selectInInterval = database.prepare(`
    ${SELECT_IN_INTERVAL} AND is_repeating = 1
    UNION ALL
    ${SELECT_IN_INTERVAL} AND is_repeating = 0 AND range_end < :end + ${MAX_EVENT_MS}
    LIMIT ${MAX_EVENTS_PER_INTERVAL}`);
  const selectUnfinishedIds = database.prepare(`
    SELECT event_id FROM event_participants CROSS JOIN events ON events.id = event_id
    WHERE user_id = :userId AND is_repeating IN (0, 1) AND range_end > :now
      AND events.enterprise_id = :enterpriseId AND cancelled_at IS NULL`);

  function saveEvent(event) {
    const { id: eventId, enterpriseId, repeat } = event;
    const sharedColumns = { eventId, enterpriseId, repeat, ...getEventRange(event) };
    const participants = [{ userId: event.ownerId, response: 'accepted' }, ...event.attendees];
    upsertEvent.run({ ...event, exceptions: JSON.stringify(event.exceptions) });
    deleteParticipants.run(eventId);
    participants.forEach(({ userId, response }, position) =>
      insertParticipant.run({ ...sharedColumns, position, userId, response }),
    );
  }

  function findEvent(eventId) {
    const row = selectEvent.get(eventId);
    return row && parseEventRow(row);
  }

  return {
    saveEvent,
    findEvent,
    updateResponse: (eventId, userId, response) => updateResponse.run(response, eventId, userId),
    updateChatId: (eventId, chatId) => updateChatId.run(chatId, eventId),
    updateMeetingMode: (eventId, mode) => updateMeetingMode.run(mode, eventId),
    listEvents: (filter) => selectPage.all(filter).map(parseEventRow),
    /** Events without their people, with the `response` of `userId`. A null `enterpriseId` matches all. */
    listEventsInInterval: (filter) => selectInInterval.all(filter).map(parseOccurrenceColumns),
    listUnfinishedEventIds: (filter) => selectUnfinishedIds.pluck().all(filter),
  };
}
