import { checkGeofence } from '@daybench/rules/attendance/geofence';
import { getDefaultPunchKind, summarizeWorkDay } from '@daybench/rules/attendance/workDaySummary';
import { getWorkDay } from '@daybench/rules/attendance/workSchedule';
import { toIso } from '@daybench/rules/time';
import { FieldError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createPunchStore } from './punchStore.js';

/** Lateness is derived on every read, because leave approved later changes it. */
function addVerdict(punch, summary) {
  return {
    ...punch,
    isRestDay: summary.isRestDay,
    lateMin: punch.id === summary.firstIn?.id ? summary.lateMin : 0,
    earlyMin: punch.id === summary.lastOut?.id ? summary.earlyMin : 0,
  };
}

export function createPunchService({ database, clock, realtime, services }) {
  const store = createPunchStore(database);

  /** Summarises the work day `workDay`, or the current one when it is omitted. */
  function summarizeDay(enterpriseId, userId, workDay) {
    const schedule = services.workSchedules.getSchedule(enterpriseId, userId);
    const date = workDay ?? getWorkDay(schedule, clock.now());
    const punches = store.listDayPunches(enterpriseId, userId, date);
    const leaveRanges = services.leave.listApprovedLeave({
      enterpriseId,
      userId,
      firstDate: date,
      lastDate: date,
    });
    return { workDay: date, ...summarizeWorkDay({ schedule, date, punches, leaveRanges }) };
  }

  /** Admins see the coordinates of other people's field punches only. */
  function viewPunch(user, punch) {
    const judgedPunch = addVerdict(punch, summarizeDay(punch.enterpriseId, punch.userId, punch.workDay));
    if (punch.userId === user.id || punch.isField) return judgedPunch;
    return { ...judgedPunch, lat: null, lng: null, distanceM: null };
  }

  function createPunch(user, enterpriseId, { kind, lat, lng, note }) {
    services.members.requireMember(user, enterpriseId);
    const fenceCheck = checkGeofence(services.enterprises.getEnterprise(enterpriseId).geofence, { lat, lng });
    if (fenceCheck.isField && !note) throw new FieldError('note', 'fieldNoteRequired');
    const today = summarizeDay(enterpriseId, user.id);
    const punch = {
      id: createId(),
      enterpriseId,
      userId: user.id,
      at: toIso(clock.now()),
      workDay: today.workDay,
      kind: kind ?? getDefaultPunchKind(today, clock.now()),
      lat,
      lng,
      note: note || null,
      ...fenceCheck,
    };
    store.insertPunch(punch);
    const viewerIds = [user.id, ...services.members.listAdminIds(enterpriseId)];
    realtime.publishEvent(viewerIds, 'punch.new', { id: punch.id, enterpriseId });
    return viewPunch(user, punch);
  }

  /** Lists the caller's punches. An admin gets everyone's, or those of `query.userId`. */
  function listPunches(user, enterpriseId, query) {
    const isAdmin = services.members.requireMember(user, enterpriseId).role === 'admin';
    if (!isAdmin && query.userId && query.userId !== user.id) throw new NotFoundError();
    const userId = isAdmin ? query.userId : user.id;
    return pageNewestFirst(
      query,
      (page) => store.listPunches({ enterpriseId, userId, ...page }),
      (punch) => viewPunch(user, punch),
    );
  }

  function getToday(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    const summary = summarizeDay(enterpriseId, user.id);
    return {
      ...summary,
      expected: summary.expected && {
        start: toIso(summary.expected.start),
        end: toIso(summary.expected.end),
      },
      shiftEnd: toIso(summary.shiftEnd),
      firstIn: summary.firstIn && addVerdict(summary.firstIn, summary),
      lastOut: summary.lastOut && addVerdict(summary.lastOut, summary),
    };
  }

  return { createPunch, listPunches, getToday };
}
