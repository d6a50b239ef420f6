import { ACCOUNT_ROWS } from './accounts.js';
import { ATTENDANCE_ROWS } from './attendance.js';
import { CHAT_ROWS } from './chats.js';
import { CONTACT_ROWS } from './contacts.js';
import { DEVICE_ROWS } from './devices.js';
import { ENTERPRISE_ROWS } from './enterprises.js';
import { FILE_ROWS } from './files.js';
import { HELP_ROWS } from './help.js';
import { MEETING_ROWS } from './meetings.js';
import { REQUEST_ROWS } from './requests.js';
import { SCHEDULE_ROWS } from './schedule.js';
import { TICKET_ROWS } from './tickets.js';

/**
 * One valid call of each route and socket frame, and what each role gets from it.
 *
 * - `route`: 'METHOD path', or 'FRAME type'.
 * - `params`, `query`, `body`, `file`, `token`: the call. '$name' stands for a value of the data set.
 * - `allowed`, `forbidden`, `conflicting`, `invalid`: the roles that get 2xx, 403, 409 and 422. The first match
 *   applies. `signedOut` otherwise gets 401, and any other role `otherStatus`, which defaults to 404.
 * - `events`: by type, the roles that receive the event when the first allowed role makes the call.
 * - `setUpCalls`: `[role, call]` pairs that run first.
 * - `isPersonal`: access does not end with a membership.
 * - `grantsAccess`: the call lets someone see records that were hidden before.
 * - `dropsForeignIds`: a person from outside the enterprise is left out of the result, instead of being refused.
 * - `isSlow`: only the first of the allowed roles makes the call.
 */
export const ROWS = [
  ...ACCOUNT_ROWS,
  ...ATTENDANCE_ROWS,
  ...CHAT_ROWS,
  ...CONTACT_ROWS,
  ...DEVICE_ROWS,
  ...ENTERPRISE_ROWS,
  ...FILE_ROWS,
  ...HELP_ROWS,
  ...MEETING_ROWS,
  ...REQUEST_ROWS,
  ...SCHEDULE_ROWS,
  ...TICKET_ROWS,
];

/** Returns `[title, row]` cases for `test.for`. */
export function toTestCases(rows) {
  return rows.map((row) => [
    [row.route, ...Object.values(row.params ?? {})].join(' ').replaceAll('$', ''),
    row,
  ]);
}
