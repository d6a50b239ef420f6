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

/** Resolves with the JSON bytes of `answer`, whose field `listName` is an array of megabytes. */
export async function serializeInTimeSlices(answer, listName) {
  const { [listName]: items, ...otherFields } = answer;
  const emptyListJson = JSON.stringify({ ...otherFields, [listName]: [] });
  const chunks = [Buffer.from(emptyListJson.slice(0, -']}'.length))];
  for await (const [index, item] of iterateInTimeSlices(items.entries()))
    chunks.push(Buffer.from((index > 0 ? ',' : '') + JSON.stringify(item)));
  return Buffer.concat([...chunks, Buffer.from(']}')]);
}
