export function createWorkScheduleStore(database) {
  const upsertPeriod = database.prepare(`
    INSERT OR REPLACE INTO work_hours
      (enterprise_id, effective_date, work_start, work_end, break_start, break_end, weekdays)
    VALUES (:enterpriseId, :effectiveDate, :workStart, :workEnd, :breakStart, :breakEnd, :weekdays)`);
  const selectPeriods = database.prepare(`
    SELECT effective_date AS effectiveDate, work_start AS workStart, work_end AS workEnd,
      break_start AS breakStart, break_end AS breakEnd, weekdays
    FROM work_hours WHERE enterprise_id = ? ORDER BY effective_date`);
  const upsertCalendarDay = database.prepare(`
    INSERT OR REPLACE INTO calendar_days (enterprise_id, date, is_working) VALUES (?, ?, ?)`);
  const selectCalendarDays = database.prepare(`
    SELECT date, is_working AS isWorking FROM calendar_days WHERE enterprise_id = ?`);

  return {
    savePeriod: (period) => upsertPeriod.run({ ...period, weekdays: JSON.stringify(period.weekdays) }),
    listPeriods: (enterpriseId) =>
      selectPeriods.all(enterpriseId).map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) })),
    saveCalendarDay: (enterpriseId, date, isWorking) =>
      upsertCalendarDay.run(enterpriseId, date, Number(isWorking)),
    getCalendar: (enterpriseId) =>
      Object.fromEntries(
        selectCalendarDays.all(enterpriseId).map((row) => [row.date, Boolean(row.isWorking)]),
      ),
  };
}
