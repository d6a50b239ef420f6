let lastRun = Promise.resolve();
let releaseLastResources;

/**
 * For work that takes 100 MB or more, such as converting a photo or parsing a staff file. One runs at a time.
 * `releaseResources()` frees what `operation` keeps for its next run, and is awaited before work of another kind.
 */
export function runHeavyOperation(operation, releaseResources) {
  const run = lastRun.then(async () => {
    if (releaseResources !== releaseLastResources) await releaseLastResources?.();
    releaseLastResources = releaseResources;
    return operation();
  });
  // Resolves with nothing, so that the queue does not retain the last result.
  lastRun = Promise.allSettled([run]).then(() => {});
  return run;
}
