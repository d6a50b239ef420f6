import { toEpochMs } from '@daybench/rules/time';

// Greater than the epoch milliseconds of any supported instant, so that the three groups never interleave.
const GROUP_SIZE = 1e13;

/**
 * Ascending keys list open tasks by due time (the key is the due time itself), then open tasks without one,
 * newest first, then done tasks, latest completion first.
 */
export function getTaskSortKey({ due, createdAt, completedAt }) {
  if (completedAt) return 3 * GROUP_SIZE - toEpochMs(completedAt);
  return due ? toEpochMs(due) : 2 * GROUP_SIZE - toEpochMs(createdAt);
}
