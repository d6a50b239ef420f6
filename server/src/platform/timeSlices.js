import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

/** For a `for await` loop over many `items`: lets other calls and frames run every TIME_SLICE_MS. */
export async function* iterateInTimeSlices(items) {
  let sliceEndTime = 0;
  for (const item of items) {
    if (performance.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    yield item;
  }
}
