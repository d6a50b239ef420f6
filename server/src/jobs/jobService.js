import { MINUTE_MS } from '@daybench/rules/time';
import { isDiskFullError } from '../platform/errors.js';
import { createJobStore } from './jobStore.js';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = MINUTE_MS;

/** Timed jobs. A job's row is deleted in the same transaction as its effects, so it runs exactly once. */
export function createJobService({ database, clock, hooks, logger, write }) {
  const store = createJobStore(database);
  const handlersByType = new Map();
  // A lower bound, which keeps the check before every call out of the database.
  let nextDueAt = 0;
  let activeRun = null;

  /** `handler(key, payload)` is synchronous and runs inside `write`. */
  function defineJob(type, handler) {
    handlersByType.set(type, handler);
  }

  /** Call inside `write`. `dueAt` is epoch milliseconds. Replaces a job of the same `type` and `key`. */
  function scheduleJob(type, key, dueAt, payload = null) {
    store.upsertJob({ type, key, dueAt: Math.ceil(dueAt), payload: JSON.stringify(payload) });
    nextDueAt = Math.min(nextDueAt, dueAt);
  }

  function defineRecurringJob(type, intervalMs, handler) {
    hooks.on('server.starting', () => {
      if (!store.findJob(type, '')) scheduleJob(type, '', clock.now() + intervalMs);
    });
    defineJob(type, () => {
      handler();
      scheduleJob(type, '', clock.now() + intervalMs);
    });
  }

  async function runJob({ type, key }) {
    try {
      await write(() => {
        // An earlier operation in this batch may have cancelled or postponed the job.
        const job = store.findJob(type, key);
        if (!job || job.dueAt > clock.now()) return;
        store.deleteJob(type, key);
        handlersByType.get(type)(key, JSON.parse(job.payload));
      });
    } catch (error) {
      if (isDiskFullError(error)) throw error;
      logger.error(error, `Job failed: type=${type} key=${key}`);
      await write(() => store.postponeJob(type, key, clock.now() + RETRY_DELAY_MS));
    }
  }

  function hasDueJobs() {
    return nextDueAt <= clock.now();
  }

  async function drainDueJobs() {
    while (hasDueJobs()) {
      await Promise.all(store.listDueJobs(clock.now(), BATCH_SIZE).map(runJob));
      nextDueAt = store.getNextDueAt() ?? Infinity;
    }
  }

  /** Never rejects. While nothing can be committed, it resolves with that error, and the jobs stay due. */
  function runDueJobs() {
    activeRun ??= drainDueJobs()
      .catch((error) => {
        logger.error({ code: error.code }, `Due jobs were not committed: ${error.message}`);
        return error;
      })
      .finally(() => {
        activeRun = null;
      });
    return activeRun;
  }

  /** Runs the due jobs, and rejects with the commit's error if one of `requiredTypes` stays due. */
  async function requireDueJobs(requiredTypes) {
    const commitError = await runDueJobs();
    if (commitError && store.hasDueJobOfTypes(clock.now(), requiredTypes)) throw commitError;
  }

  return {
    defineJob,
    defineRecurringJob,
    scheduleJob,
    cancelJob: store.deleteJob,
    isJobScheduled: (type, key) => Boolean(store.findJob(type, key)),
    hasDueJobs,
    runDueJobs,
    requireDueJobs,
  };
}
