import { STANDARD_SHIFT_ID } from '@daybench/rules/attendance/memberPeriods';
import { defineTable, selectName } from './defineTable.js';

const SHIFT_NAME = selectName('shift_id', 'shifts');
// A deleted shift has lost its name, but earlier days still follow its hours.
const SHIFT_COLUMNS = {
  type: [
    `CASE WHEN shift_id = '${STANDARD_SHIFT_ID}' THEN 'standardHours'
      WHEN ${SHIFT_NAME} IS NULL THEN 'deletedShift' ELSE 'shift' END`,
    'code',
  ],
  shift: SHIFT_NAME,
  effectiveDate: 'effective_date',
};

export const ATTENDANCE_TABLES = [
  defineTable(
    'workHours',
    'enterprises',
    {
      ...SHIFT_COLUMNS,
      start: 'work_start',
      end: 'work_end',
      breakStart: 'break_start',
      breakEnd: 'break_end',
      weekdays: ['weekdays', 'weekdays'],
      shiftId: 'shift_id',
    },
    'CROSS JOIN work_hours ON enterprise_id = page.id',
  ),
  defineTable(
    'shiftAssignments',
    'memberships',
    {
      member: selectName('user_id'),
      ...SHIFT_COLUMNS,
      isExempt: ['is_exempt', 'boolean'],
      memberId: 'user_id',
      shiftId: 'shift_id',
    },
    'CROSS JOIN shift_assignments USING (enterprise_id, user_id)',
  ),
  defineTable('calendar', 'calendar_days', { date: 'date', isWorking: ['is_working', 'boolean'] }),
  defineTable('punches', 'punches', {
    member: selectName('user_id'),
    workDay: 'work_day',
    at: ['at', 'instant'],
    type: ['kind', 'code', 'punch.kinds'],
    isField: ['is_field', 'boolean'],
    latitude: ['iif(is_field, lat, NULL)', 'number'],
    longitude: ['iif(is_field, lng, NULL)', 'number'],
    note: 'note',
    memberId: 'user_id',
    requestId: 'request_id',
  }),
];
