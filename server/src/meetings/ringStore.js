export function createRingStore(database) {
  const updateAttendance = database.prepare(
    'UPDATE meeting_members SET attendance = ? WHERE meeting_id = ? AND user_id = ?',
  );
  const selectRingingIds = database
    .prepare(
      `SELECT meeting_id FROM meeting_members WHERE user_id = ? AND attendance = 'ringing' ORDER BY meeting_id LIMIT ?`,
    )
    .pluck();

  return {
    updateAttendance: (meetingId, userId, attendance) => updateAttendance.run(attendance, meetingId, userId),
    listRingingMeetingIds: (userId, limit) => selectRingingIds.all(userId, limit),
  };
}
