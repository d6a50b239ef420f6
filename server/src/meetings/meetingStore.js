const MEETING_COLUMNS = `
  meetings.id, enterprise_id AS enterpriseId, host_id AS hostId, title, meetings.start_at AS start,
  duration_min AS durationMin, mode, status, room_name AS roomName, is_instant AS isInstant,
  source_type AS sourceType, source_id AS sourceId, end_reason AS endReason, ended_at AS endedAt,
  (SELECT json_group_array(
      json_object('userId', user_id, 'name', name, 'avatarUrl', avatar_url, 'attendance', attendance)
      ORDER BY position)
    FROM meeting_members JOIN users ON users.id = user_id WHERE meeting_id = meetings.id) AS membersJson,
  (SELECT json_group_array(
      json_object('userId', user_id, 'name', name, 'avatarUrl', avatar_url) ORDER BY meeting_seats.rowid)
    FROM meeting_seats JOIN users ON users.id = user_id WHERE meeting_id = meetings.id) AS participantsJson`;

const FROM_OWN_MEETINGS = `
  FROM meeting_members AS own JOIN meetings ON meetings.id = own.meeting_id WHERE own.user_id = :userId`;
const IS_IN_ENTERPRISE = '(enterprise_id = :enterpriseId OR enterprise_id IS NULL)';

const ASCENDING_PAGE = '(own.start_at, own.meeting_id) > (:start, :id) ORDER BY own.start_at, own.meeting_id';
const DESCENDING_PAGE =
  '(own.start_at, own.meeting_id) < (:start, :id) ORDER BY own.start_at DESC, own.meeting_id DESC';
const VIEW_CLAUSES = {
  all: DESCENDING_PAGE,
  upcoming: `own.is_ended = 0 AND ${ASCENDING_PAGE}`,
  past: `own.is_ended = 1 AND ${DESCENDING_PAGE}`,
};

function toMeeting({ membersJson, participantsJson, ...row }) {
  const [host, ...invitees] = JSON.parse(membersJson);
  return {
    ...row,
    isInstant: row.isInstant === 1,
    host,
    invitees,
    inviteeIds: invitees.map(({ userId }) => userId),
    participants: JSON.parse(participantsJson),
  };
}

export function createMeetingStore(database) {
  const insertMeeting = database.prepare(`
    INSERT INTO meetings (id, enterprise_id, host_id, title, start_at, duration_min, mode, status, room_name,
      is_instant, source_type, source_id, created_at)
    VALUES (:id, :enterpriseId, :hostId, :title, :start, :durationMin, :mode, :status, :roomName,
      :status = 'live', :sourceType, :sourceId, :createdAt)`);
  const updateDetails = database.prepare(`
    UPDATE meetings SET title = :title, start_at = :start, duration_min = :durationMin, mode = :mode WHERE id = :id`);
  const updateStatus = database.prepare('UPDATE meetings SET status = ? WHERE id = ?');
  const markEnded = database.prepare(`
    UPDATE meetings SET status = 'ended', end_reason = :endReason, ended_at = :endedAt WHERE id = :id`);
  const upsertMember = database.prepare(`
    INSERT INTO meeting_members (meeting_id, user_id, position, start_at) VALUES (?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET position = excluded.position`);
  const deleteMember = database.prepare('DELETE FROM meeting_members WHERE meeting_id = ? AND user_id = ?');
  const selectById = database.prepare(`SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = ?`);
  const selectBySource = database.prepare(`
    SELECT ${MEETING_COLUMNS} FROM meetings WHERE source_type = ? AND source_id = ? AND status <> 'ended'`);
  const selectPageByView = Object.fromEntries(
    Object.entries(VIEW_CLAUSES).map(([view, clause]) => [
      view,
      database.prepare(
        `SELECT ${MEETING_COLUMNS} ${FROM_OWN_MEETINGS} AND ${IS_IN_ENTERPRISE} AND ${clause} LIMIT :limit + 1`,
      ),
    ]),
  );
  const selectUnended = database.prepare(
    `SELECT ${MEETING_COLUMNS} ${FROM_OWN_MEETINGS} AND own.is_ended = 0`,
  );
  const selectBookings = database.prepare(`
    SELECT id, title, own.start_at AS start, duration_min AS durationMin ${FROM_OWN_MEETINGS}
      AND own.start_at >= :minStart AND own.start_at < :maxStart AND ${IS_IN_ENTERPRISE}
      AND is_instant = 0 AND source_type IS NULL AND end_reason IS NOT 'cancelled'`);

  return {
    insertMeeting: (meeting) => insertMeeting.run(meeting),
    updateDetails: (meeting) => updateDetails.run(meeting),
    updateStatus: (id, status) => updateStatus.run(status, id),
    markEnded: (ending) => markEnded.run(ending),
    /** `userIds` starts with the host. */
    upsertMembers: ({ id, start }, userIds) =>
      userIds.forEach((userId, position) => upsertMember.run(id, userId, position, start)),
    deleteMember: (meetingId, userId) => deleteMember.run(meetingId, userId),
    findMeeting: (id) => selectById.all(id).map(toMeeting)[0],
    findSourceMeeting: ({ sourceType, sourceId }) =>
      selectBySource.all(sourceType, sourceId).map(toMeeting)[0],
    listMeetings: (view, filter) => selectPageByView[view].all(filter).map(toMeeting),
    listUnendedMeetings: (userId) => selectUnended.all({ userId }).map(toMeeting),
    listBookings: (filter) => selectBookings.all(filter),
  };
}
