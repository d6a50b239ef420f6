import { MAX_IMPORT_ROW_COUNT } from '@daybench/rules/invitations/invitationSchemas';
import { ApiError } from '../platform/errors.js';
import { MAX_HEADER_ROW } from './staffColumns.js';

export function assertRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROW_COUNT)
    throw new ApiError(413, 'tooManyStaffRows', { values: { limit: MAX_IMPORT_ROW_COUNT } });
}

/** Returns `countFilledRow(text)`, which throws past the limit. The first row with two values counts as the header. */
export function createRowCounter(valuePattern) {
  let filledCount = 0;
  let headerRow = null;
  return function countFilledRow(text) {
    filledCount += 1;
    if (!headerRow && filledCount <= MAX_HEADER_ROW && text.split(valuePattern, 3).length === 3)
      headerRow = filledCount;
    assertRowCount(filledCount - (headerRow ?? 1));
  };
}
