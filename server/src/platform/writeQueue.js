const MAX_POSTPONED_TURNS = 200;

/**
 * Group commit: the operations queued during one event-loop turn share one transaction and one fsync.
 * Each runs synchronously in its own savepoint, so no transaction is open while other code runs.
 */
export function createWriteQueue(database, logger) {
  let queuedEntries = [];
  let runningEntry = null;
  let isCommitPostponed = false;

  // better-sqlite3 runs a nested transaction function as a savepoint, and rejects one that is async.
  const runInSavepoint = database.transaction((operation) => operation());

  const runBatch = database.transaction((entries) => {
    for (const entry of entries) {
      runningEntry = entry;
      try {
        entry.result = runInSavepoint(entry.operation);
      } catch (error) {
        // SQLITE_FULL and SQLITE_IOERR roll back the whole transaction, earlier savepoints included.
        if (!database.inTransaction) throw error;
        entry.error = error;
      } finally {
        runningEntry = null;
      }
    }
  });

  function runCommitCallback(callback) {
    try {
      callback();
    } catch (error) {
      logger.error(error, 'afterCommit callback failed');
    }
  }

  function flushQueue() {
    const entries = queuedEntries;
    queuedEntries = [];
    try {
      runBatch.immediate(entries);
    } catch (error) {
      for (const entry of entries) entry.error = error;
    }
    for (const entry of entries) {
      if (entry.error) {
        entry.reject(entry.error);
      } else {
        entry.commitCallbacks.forEach(runCommitCallback);
        entry.resolve(entry.result);
      }
    }
  }

  function flushUnlessPostponed(turnCount) {
    const isWaiting = isCommitPostponed && turnCount < MAX_POSTPONED_TURNS;
    isCommitPostponed = false;
    if (isWaiting) setImmediate(flushUnlessPostponed, turnCount + 1);
    else flushQueue();
  }

  /** Gives the event loop one more turn before the next commit. */
  function postponeCommit() {
    isCommitPostponed = true;
  }

  /** Resolves with the result of the synchronous `operation` once it is on disk. A throw rolls it back. */
  function write(operation) {
    return new Promise((resolve, reject) => {
      if (queuedEntries.length === 0) setImmediate(flushUnlessPostponed, 0);
      queuedEntries.push({ operation, resolve, reject, commitCallbacks: [], result: undefined, error: null });
    });
  }

  /** Defers `callback` until the running operation has committed, and drops it on rollback. */
  function afterCommit(callback) {
    if (!runningEntry) throw new Error('afterCommit must be called inside a write operation');
    runningEntry.commitCallbacks.push(callback);
  }

  async function waitUntilIdle() {
    while (queuedEntries.length > 0) await new Promise(setImmediate);
  }

  return { write, afterCommit, postponeCommit, waitUntilIdle };
}
