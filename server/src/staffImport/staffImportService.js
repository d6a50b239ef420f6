import { hash } from 'node:crypto';
import { ApiError } from '../platform/errors.js';
import { findTimeZoneCountry } from '../users/phoneNumbers.js';
import { planImport, splitIntoBatches } from './importPlan.js';
import { createStaffFileReader } from './staffFileReader.js';

// An upload is held in memory until it has been read.
const MAX_ACTIVE_IMPORTS_PER_USER = 4;

export function createStaffImportService({ services, write }) {
  const readStaffFile = createStaffFileReader();
  const activeImports = new Set();

  /** Checks again what the plan found, because other writes run between batches. */
  function saveBatch(user, enterpriseId, rows) {
    services.members.requireAdmin(user, enterpriseId);
    const people = rows
      .filter((row) => services.invitations.getPersonStatus(enterpriseId, row) === 'new')
      .map((row) => ({
        ...row,
        departmentId: services.departments.ensureDepartmentPath(enterpriseId, row.departmentPath),
      }));
    services.invitations.addInvitations(user, enterpriseId, people);
  }

  /** One short transaction a batch. After an interruption, importing the file again adds the rest. */
  async function saveRows(user, enterpriseId, rows) {
    for (const batch of splitIntoBatches(rows.filter(({ status }) => status === 'new')))
      await write(() => saveBatch(user, enterpriseId, batch));
    await write(() => services.directory.publishDirectoryUpdate(enterpriseId));
  }

  async function runImport(user, enterpriseId, { query, locale, commit, callerRegion, readUpload }) {
    const { content } = await readUpload();
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    const country = query.country ?? findTimeZoneCountry(timeZone) ?? callerRegion;
    const { rows: fileRows, ...source } = await readStaffFile(content, { ...query, country });
    const { rows, summary } = await planImport(services, { user, enterpriseId, fileRows, locale });
    const items = rows.map(({ departmentPath, ...item }) => item);
    if (query.dryRun) return { items, next: null, ...source, ...summary };
    // Committed first, so that another file under a used Idempotency-Key is refused before it saves anything.
    const firstSummary = await commit(() => summary, { contentHash: hash('sha256', content) });
    await saveRows(user, enterpriseId, rows);
    return { items, next: null, ...source, ...firstSummary };
  }

  async function importStaff(user, enterpriseId, call) {
    services.members.requireAdmin(user, enterpriseId);
    if ([...activeImports].filter(({ userId }) => userId === user.id).length >= MAX_ACTIVE_IMPORTS_PER_USER)
      throw new ApiError(429, 'tooManyUploads', { retryAfterSeconds: 5 });
    const activeImport = { userId: user.id };
    activeImports.add(activeImport);
    return runImport(user, enterpriseId, call).finally(() => activeImports.delete(activeImport));
  }

  return { importStaff };
}
