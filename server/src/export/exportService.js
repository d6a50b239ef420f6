import { createReadStream } from 'node:fs';
import path from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getZonedDate, getZonedInstant, MINUTE_MS, toIso } from '@daybench/rules/time';
import { getDataPaths } from '../platform/dataPaths.js';
import { ApiError } from '../platform/errors.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { getTranslator } from '../platform/translator.js';
import { createExportStore } from './exportStore.js';
import { generateZip } from './zipArchive.js';

// A ZIP file without the ZIP64 extension holds at most 65,535 entries and 4 GiB.
const MAX_ATTACHMENT_COUNT = 20_000;
const MAX_ATTACHMENT_BYTES = 3 * 1024 ** 3;

/** An enterprise's records as a ZIP file of CSV tables, streamed one page of records at a time. */
export function createExportService({ database, clock, services, settings, write }) {
  const store = createExportStore(database);
  const exportLimiter = createRateLimiter(clock, { capacity: 10, refillIntervalMs: 6 * MINUTE_MS });

  /** Yields the non-empty pages of `query`. Other calls run between pages, so access is checked for each. */
  async function* generatePages({ user, enterpriseId }, query, parameters) {
    for (const rows of store.readPages(enterpriseId, query, parameters)) {
      services.members.requireAdmin(user, enterpriseId);
      if (rows.length > 0) yield rows;
      await yieldToEventLoop();
    }
  }

  async function* generateCsv(scope, table) {
    const { createCsvFormat } = await import('./csvFormat.js');
    const { formatHeader, formatRows } = createCsvFormat(scope);
    yield Buffer.from(formatHeader(table.columns));
    for await (const rows of generatePages(scope, table)) yield Buffer.from(formatRows(table.columns, rows));
  }

  // A generator, so that only one file is open at a time.
  async function* generateFileChunks(fileId) {
    yield* createReadStream(path.join(getDataPaths(settings.dataDirectory).files, fileId));
  }

  async function listAttachmentEntries(scope, year) {
    const getYearStart = (offset) =>
      toIso(getZonedInstant(`${year + offset}-01-01`, '00:00', scope.timeZone));
    const period = { start: getYearStart(0), end: getYearStart(1) };
    const entries = [];
    let totalBytes = 0;
    for (const query of store.attachmentQueries) {
      const directoryName = getTranslator(scope.locale)(`export.tables.${query.source}`);
      for await (const rows of generatePages(scope, query, period)) {
        for (const [fileId, size, pathPrefix, fileName] of rows) {
          const name = `${directoryName}/${pathPrefix}-${fileName.replace(/[\\/:*?"<>|]/g, '_')}`;
          entries.push({ name, chunks: generateFileChunks(fileId) });
          totalBytes += size;
        }
        if (entries.length > MAX_ATTACHMENT_COUNT || totalBytes > MAX_ATTACHMENT_BYTES)
          throw new ApiError(413, 'exportTooLarge');
      }
    }
    return entries;
  }

  /** Logs the export, and resolves with `{ fileName, chunks }`, where `chunks` is an async iterable of bytes. */
  async function startExport(user, enterpriseId, { filesYear }, locale) {
    services.members.requireAdmin(user, enterpriseId);
    exportLimiter.consumeToken(user.id);
    const { timeZone, isProvider } = services.enterprises.getEnterprise(enterpriseId);
    const scope = { user, enterpriseId, locale, timeZone };
    const attachmentEntries = filesYear ? await listAttachmentEntries(scope, filesYear) : [];
    const tableEntries = store.listTables({ isProvider }).map((table) => ({
      name: `${getTranslator(locale)(`export.tables.${table.name}`)}.csv`,
      chunks: generateCsv(scope, table),
      isCompressible: true,
    }));
    await write(() =>
      services.audit.appendEntry({
        enterpriseId,
        actorId: user.id,
        action: 'recordsExported',
        details: { filesYear },
      }),
    );
    return {
      fileName: `daybench-${getZonedDate(clock.now(), timeZone)}.zip`,
      chunks: generateZip([...tableEntries, ...attachmentEntries]),
    };
  }

  return { startExport };
}
