import { getWorkDay } from '@daybench/rules/attendance/workSchedule';
import { toEpochMs } from '@daybench/rules/time';
import { FieldError } from '../platform/errors.js';
import { createWorkDayRequestStore } from './workDayRequestStore.js';

/** A correction asks for one forgotten punch: `start` is its instant, and `subtype` its kind. */
export function createCorrectionService({ database, clock, hooks, services }) {
  const store = createWorkDayRequestStore(database, 'correction');

  hooks.on('request.approved', ({ request }) => {
    if (request.type === 'correction') addPunch(request);
  });

  function addPunch({ id, enterpriseId, requesterId, start, subtype }) {
    services.punches.addCorrectionPunch({
      enterpriseId,
      userId: requesterId,
      at: start,
      kind: subtype,
      requestId: id,
    });
  }

  function deriveFields({ enterpriseId, requesterId, start }) {
    return {
      end: start,
      workDay: getWorkDay(services.workSchedules.getSchedule(enterpriseId, requesterId), start),
    };
  }

  function assertSubmittable({ enterpriseId, requesterId, workDay, start, subtype }) {
    if (toEpochMs(start) > clock.now()) throw new FieldError('start', 'correctionInFuture');
    const filter = { enterpriseId, userId: requesterId, firstDate: workDay, lastDate: workDay };
    const isDuplicate = store
      .listRequests(filter, ['pending', 'approved'])
      .some((other) => other.start === start && other.subtype === subtype);
    if (isDuplicate) throw new FieldError('start', 'correctionExists');
  }

  /** Returns `{ id, userId, at, kind }` for `{ enterpriseId, userId, firstDate, lastDate }`. Checks no access. */
  function listPendingCorrections(filter) {
    return store
      .listRequests(filter, ['pending'])
      .map(({ id, userId, start, subtype }) => ({ id, userId, at: start, kind: subtype }));
  }

  return { deriveFields, assertSubmittable, listPendingCorrections };
}
