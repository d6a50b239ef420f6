export function createSeatStore(database) {
  const insertSeat = database.prepare('INSERT INTO meeting_seats (meeting_id, user_id) VALUES (?, ?)');
  const deleteSeat = database.prepare('DELETE FROM meeting_seats WHERE meeting_id = ? AND user_id = ?');
  const selectAll = database.prepare('SELECT meeting_id AS meetingId, user_id AS userId FROM meeting_seats');

  return {
    insertSeat: (meetingId, userId) => insertSeat.run(meetingId, userId),
    deleteSeat: (meetingId, userId) => deleteSeat.run(meetingId, userId),
    listAllSeats: () => selectAll.all(),
  };
}
