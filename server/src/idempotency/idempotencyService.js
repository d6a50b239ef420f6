import { hash } from 'node:crypto';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@daybench/rules/time';
import { ApiError, ConflictError } from '../platform/errors.js';
import { createIdempotencyStore } from './idempotencyStore.js';

const RETENTION_MS = 7 * DAY_MS;
const MAX_KEY_LENGTH = 255;
const PURGE_BATCH_SIZE = 500;

export function createIdempotencyService({ database, clock, hooks, jobs }) {
  const store = createIdempotencyStore(database);

  hooks.on('user.deleted', ({ userId }) => store.deleteUserRecords(userId));
  jobs.defineRecurringJob('idempotency.purge', HOUR_MS, purgeBatch);
  jobs.defineJob('idempotency.purgeRemainder', purgeBatch);

  /** The records of one morning's punches expire together, and deleting them at once would stall every call. */
  function purgeBatch() {
    const deletedCount = store.deleteRecordsBefore(clock.now() - RETENTION_MS, PURGE_BATCH_SIZE);
    if (deletedCount === PURGE_BATCH_SIZE)
      jobs.scheduleJob('idempotency.purgeRemainder', '', clock.now() + SECOND_MS);
  }

  /** Returns the stored result for `scope` (`{ userId, route, key }`), or runs `operation` and stores its own. */
  function runOnce(scope, payload, operation) {
    if (scope.key.length > MAX_KEY_LENGTH) throw new ApiError(400, 'unreadable');
    const payloadHash = hash('sha256', JSON.stringify(payload), 'base64');
    const record = store.findRecord(scope);
    if (record) {
      if (record.payloadHash !== payloadHash) throw new ConflictError('idempotencyKeyReused');
      return JSON.parse(record.result);
    }
    const result = operation() ?? {};
    store.insertRecord({ ...scope, payloadHash, result: JSON.stringify(result), createdAt: clock.now() });
    return result;
  }

  return { runOnce, hasRecord: (scope) => Boolean(store.findRecord(scope)) };
}
