import { hashFile } from '../files/spoolService.js';
import { loadPhoneLibrary } from '../platform/identifiers.js';
import { planImport } from './importPlan.js';
import { readStaffFile } from './staffFileReader.js';

const BATCH_SIZE = 50;

function splitIntoBatches(rows) {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export function createStaffImportService({ services, write }) {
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

  async function runImport(user, enterpriseId, { filePath }, { query, locale, commit, callerRegion }) {
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    const { rows: fileRows, ...source } = await readStaffFile(filePath, { ...query, timeZone, callerRegion });
    // In a turn of its own, because loading it would double the time for which the first batch blocks.
    loadPhoneLibrary();
    const { rows, summary } = await planImport(services, { user, enterpriseId, fileRows, locale });
    const items = rows.map(({ departmentPath, ...item }) => item);
    if (query.dryRun) return { items, next: null, ...source, ...summary };
    // Committed first, so that another file under a used Idempotency-Key is refused before it saves anything.
    const firstSummary = await commit(() => summary, { contentHash: await hashFile(filePath) });
    await saveRows(user, enterpriseId, rows);
    return { items, next: null, ...source, ...firstSummary };
  }

  function importStaff(user, enterpriseId, call) {
    services.members.requireAdmin(user, enterpriseId);
    return services.spool.spoolUpload(user, call.receiveFile, (upload) =>
      runImport(user, enterpriseId, upload, call),
    );
  }

  return { importStaff };
}
