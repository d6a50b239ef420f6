let lastRun = Promise.resolve();

/** For work that takes 100 MB or more, such as converting a photo or parsing a staff file. One runs at a time. */
export function runHeavyOperation(operation) {
  const run = lastRun.then(operation);
  // Resolves with nothing, so that the queue does not retain the last result.
  lastRun = Promise.allSettled([run]).then(() => {});
  return run;
}
