import { checkGeofence } from '@daybench/rules/attendance/geofence';
import {
  getDefaultPunchKind,
  planWorkDay,
  summarizeWorkDay,
} from '@daybench/rules/attendance/workDaySummary';
import { getWorkDay } from '@daybench/rules/attendance/workSchedule';
import { toIso } from '@daybench/rules/time';
import { FieldError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { viewExpectedHours, viewPunch } from './attendanceViews.js';
import { createPunchStore } from './punchStore.js';

const NO_POSITION = { lat: null, lng: null, distanceM: null, inFence: false, isField: false };

export function createPunchService({ database, clock, realtime, services }) {
  const store = createPunchStore(database);

  function loadDay(
    { enterpriseId, userId, workDay },
    schedule = services.workSchedules.getSchedule(enterpriseId, userId),
  ) {
    const filter = { enterpriseId, userId, firstDate: workDay, lastDate: workDay };
    const plan = planWorkDay(schedule, workDay);
    const punches = store.listMemberPunches(filter);
    return {
      plan,
      punches,
      summary: summarizeWorkDay(plan, punches, services.leave.listApprovedLeave(filter)),
    };
  }

  /** The caller's work day that contains `instant`. */
  function getToday(user, enterpriseId, instant = clock.now()) {
    services.members.requireMember(user, enterpriseId);
    const schedule = services.workSchedules.getSchedule(enterpriseId, user.id);
    const workDay = getWorkDay(schedule, instant);
    const day = loadDay({ enterpriseId, userId: user.id, workDay }, schedule);
    const { plan, summary, punches } = day;
    const viewOptionalPunch = (punch) => (punch ? viewPunch(user, punch, day) : null);
    return {
      workDay,
      isRestDay: plan.isRestDay,
      isExempt: plan.isExempt,
      shiftEnd: toIso(plan.bounds.end),
      workDayEnd: toIso(plan.workDayEnd),
      expected: viewExpectedHours(summary),
      firstIn: viewOptionalPunch(summary.firstIn),
      lastOut: viewOptionalPunch(summary.lastOut),
      latestPunch: viewOptionalPunch(punches.at(-1)),
      lateMin: summary.lateMin,
      earlyMin: summary.earlyMin,
      workedMin: summary.workedMin,
    };
  }

  function savePunch(fields, clientId) {
    const punch = { id: createId(), ...fields };
    store.insertPunch(punch, clientId);
    const viewerIds = [punch.userId, ...services.members.listAdminIds(punch.enterpriseId)];
    realtime.publishEvent(
      viewerIds.filter((userId) => services.members.findMember(punch.enterpriseId, userId)),
      'punch.new',
      { id: punch.id, enterpriseId: punch.enterpriseId },
    );
    return punch;
  }

  function recordPunch(user, enterpriseId, { kind, lat, lng, note, clientId }) {
    const fenceCheck = checkGeofence(services.enterprises.getEnterprise(enterpriseId).geofence, { lat, lng });
    if (fenceCheck.isField && !note) throw new FieldError('note', 'fieldNoteRequired');
    const now = clock.now();
    const today = getToday(user, enterpriseId, now);
    const fields = {
      enterpriseId,
      userId: user.id,
      at: toIso(now),
      workDay: today.workDay,
      kind: kind ?? getDefaultPunchKind(today, now),
      lat,
      lng,
      note: note || null,
      requestId: null,
      ...fenceCheck,
    };
    return savePunch(fields, clientId);
  }

  /** A retry sends a fresh position, and so a new Idempotency-Key. `input.clientId` identifies it instead. */
  function createPunch(user, enterpriseId, input) {
    services.members.requireMember(user, enterpriseId);
    const storedPunch = input.clientId && store.findByClientId(enterpriseId, user.id, input.clientId);
    const punch = storedPunch ?? recordPunch(user, enterpriseId, input);
    return viewPunch(user, punch, loadDay(punch));
  }

  /** Adds the punch of the approved correction `requestId`. Checks no access. */
  function addCorrectionPunch({ enterpriseId, userId, at, kind, requestId }) {
    const workDay = getWorkDay(services.workSchedules.getSchedule(enterpriseId, userId), at);
    return savePunch({ enterpriseId, userId, at, workDay, kind, note: null, requestId, ...NO_POSITION });
  }

  /** Returns whose records to read: `userId`, or else the caller, or undefined for everyone if that is an admin. */
  function resolveVisibleUserId(user, enterpriseId, userId) {
    if (services.members.requireMember(user, enterpriseId).role === 'admin') return userId;
    if (userId && userId !== user.id) throw new NotFoundError();
    return user.id;
  }

  function listPunches(user, enterpriseId, query) {
    const userId = resolveVisibleUserId(user, enterpriseId, query.userId);
    const schedule = userId && services.workSchedules.getSchedule(enterpriseId, userId);
    return pageNewestFirst(
      query,
      (page) => store.listPunches({ enterpriseId, userId, ...page }),
      (punch) => viewPunch(user, punch, loadDay(punch, schedule)),
    );
  }

  return { createPunch, addCorrectionPunch, listPunches, getToday, resolveVisibleUserId };
}
