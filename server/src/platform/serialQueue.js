/** Returns `runInTurn(operation)`, which starts each operation once the earlier ones have settled. */
export function createSerialQueue() {
  let lastRun = Promise.resolve();
  return function runInTurn(operation) {
    const run = lastRun.then(operation);
    // Resolves with nothing, so that the queue does not retain the last result.
    lastRun = Promise.allSettled([run]).then(() => {});
    return run;
  };
}

const runInTurn = createSerialQueue();
let releaseLastResources;

/**
 * For work that takes 100 MB or more, such as converting a photo or parsing a staff file. One runs at a time.
 * `releaseResources()` frees what `operation` keeps for its next run, and is awaited before work of another kind.
 */
export function runHeavyOperation(operation, releaseResources) {
  return runInTurn(async () => {
    if (releaseResources !== releaseLastResources) await releaseLastResources?.();
    releaseLastResources = releaseResources;
    return operation();
  });
}
