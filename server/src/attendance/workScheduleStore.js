export function createWorkScheduleStore(database) {
  const upsertHours = database.prepare(`
    INSERT OR REPLACE INTO work_hours
      (enterprise_id, shift_id, effective_date, work_start, work_end, break_start, break_end, weekdays)
    VALUES (:enterpriseId, :shiftId, :effectiveDate, :workStart, :workEnd, :breakStart, :breakEnd, :weekdays)`);
  const selectHours = database.prepare(`
    SELECT effective_date AS effectiveDate, work_start AS workStart, work_end AS workEnd,
      break_start AS breakStart, break_end AS breakEnd, weekdays
    FROM work_hours WHERE enterprise_id = ? AND shift_id = ? ORDER BY effective_date`);
  const upsertAssignment = database.prepare(`
    INSERT OR REPLACE INTO shift_assignments (enterprise_id, user_id, effective_date, shift_id, is_exempt)
    VALUES (:enterpriseId, :userId, :effectiveDate, :shiftId, :isExempt)`);
  const selectAssignments = database.prepare(`
    SELECT effective_date AS effectiveDate, shift_id AS shiftId, is_exempt AS isExempt
    FROM shift_assignments WHERE enterprise_id = ? AND user_id = ? ORDER BY effective_date`);
  const upsertCalendarDay = database.prepare(`
    INSERT OR REPLACE INTO calendar_days (enterprise_id, date, is_working) VALUES (?, ?, ?)`);
  const deleteCalendarDay = database.prepare(
    'DELETE FROM calendar_days WHERE enterprise_id = ? AND date = ?',
  );
  const selectCalendarDays = database.prepare(`
    SELECT date, is_working AS isWorking FROM calendar_days WHERE enterprise_id = ?`);

  return {
    saveHours: (hours) => upsertHours.run({ ...hours, weekdays: JSON.stringify(hours.weekdays) }),
    listHours: (enterpriseId, shiftId) =>
      selectHours.all(enterpriseId, shiftId).map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) })),
    saveAssignment: (assignment) =>
      upsertAssignment.run({ ...assignment, isExempt: Number(assignment.isExempt) }),
    listAssignments: (enterpriseId, userId) =>
      selectAssignments.all(enterpriseId, userId).map((row) => ({ ...row, isExempt: Boolean(row.isExempt) })),
    saveCalendarDay: (enterpriseId, date, isWorking) =>
      upsertCalendarDay.run(enterpriseId, date, Number(isWorking)),
    deleteCalendarDay: (enterpriseId, date) => deleteCalendarDay.run(enterpriseId, date),
    getCalendar: (enterpriseId) =>
      Object.fromEntries(
        selectCalendarDays.all(enterpriseId).map((row) => [row.date, Boolean(row.isWorking)]),
      ),
  };
}
