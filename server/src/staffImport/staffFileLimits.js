import { assertCsvLimits } from './csvLimits.js';
import { isWorkbook } from './workbookArchive.js';
import { assertWorkbookLimits } from './workbookLimits.js';

/** Refuses a staff file that is past a limit, in a fraction of the time that parsing it would take. */
export async function assertFileLimits(content) {
  return isWorkbook(content) ? assertWorkbookLimits(content) : assertCsvLimits(content);
}
