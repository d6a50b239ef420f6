import { ApiError } from './errors.js';

const MAX_DEPTH = 20;
const MAX_ARRAY_LENGTH = 5000;
// Every value but the first follows one of these characters.
const MAX_DELIMITER_COUNTS = Object.entries({ '[': 50_000, '{': 50_000, ',': 300_000 });
const MAX_MARK_RUN_LENGTH = 100;
const MARK = String.raw`[\p{M}\p{Grapheme_Extend}]`;
const LONG_MARK_RUN_PATTERN = new RegExp(`(?<!${MARK})${MARK}{${MAX_MARK_RUN_LENGTH + 1}}`, 'u');

function isWithinLimits(value, depth) {
  if (typeof value === 'string')
    return value.length <= MAX_MARK_RUN_LENGTH || !LONG_MARK_RUN_PATTERN.test(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth > MAX_DEPTH || (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH)) return false;
  return Object.values(value).every((child) => isWithinLimits(child, depth + 1));
}

function exceedsCount(content, byte, maxCount) {
  let index = -1;
  for (let count = 0; count <= maxCount; count += 1) {
    index = content.indexOf(byte, index + 1);
    if (index < 0) return false;
  }
  return true;
}

/** Throws a 413 before the Buffer `content` is parsed: 4 MB of nested arrays would take hundreds of megabytes. */
export function assertFewValues(content) {
  if (
    MAX_DELIMITER_COUNTS.some(([character, maxCount]) =>
      exceedsCount(content, character.charCodeAt(0), maxCount),
    )
  )
    throw new ApiError(413, 'tooLarge');
}

/**
 * Throws a 413 for parsed JSON that is small in bytes but costly to process. Deep nesting overflows the stack of
 * JSON.stringify, zod validates every item of an overlong array, and Unicode normalization is quadratic in the
 * length of a run of combining marks.
 */
export function assertJsonWithinLimits(value) {
  if (!isWithinLimits(value, 1)) throw new ApiError(413, 'tooLarge');
}
