import { HOUR_MS, MINUTE_MS, toEpochMs } from '@daybench/rules/time';

// A shorter entry is drawn this long, so that it stays readable and large enough to press.
const MIN_BLOCK_MS = 30 * MINUTE_MS;

/** Lists the instants of the hour lines of `day` (`{ start, end }`): 23 or 25 of them when clocks change. */
export function listHourStarts(day) {
  return Array.from(
    { length: Math.ceil((day.end - day.start) / HOUR_MS) },
    (_, index) => day.start + index * HOUR_MS,
  );
}

function clipToDay(entry, day) {
  const start = Math.min(Math.max(toEpochMs(entry.start), day.start), day.end - MIN_BLOCK_MS);
  const end = Math.max(Math.min(toEpochMs(entry.end), day.end), start + MIN_BLOCK_MS);
  return { entry, start, end };
}

/** Splits `blocks`, sorted by start, into groups that are connected by overlaps. */
function groupOverlappingBlocks(blocks) {
  const groups = [];
  let groupEnd = -Infinity;
  for (const block of blocks) {
    if (block.start >= groupEnd) groups.push([]);
    groups.at(-1).push(block);
    groupEnd = Math.max(groupEnd, block.end);
  }
  return groups;
}

function assignColumns(group) {
  const columnEnds = [];
  const blocks = group.map((block) => {
    const freeIndex = columnEnds.findIndex((columnEnd) => columnEnd <= block.start);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = block.end;
    return { ...block, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEnds.length }));
}

/** Returns `{ entry, start, end, columnIndex, columnCount }` for each timed entry, with overlaps side by side. */
export function layOutEntries(entries, day) {
  const blocks = entries
    .map((entry) => clipToDay(entry, day))
    .sort((first, second) => first.start - second.start || second.end - first.end);
  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
}
