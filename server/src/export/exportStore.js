import { ATTACHMENT_QUERIES, EXPORT_TABLES } from './exportQueries.js';

const PAGE_SIZE = 100;

// The key by which each source table is paged, and a value below every key. The default is the rowid.
const SOURCE_KEYS = {
  memberships: ['user_id', ''],
  departments: ['id', ''],
  teams: ['id', ''],
  external_contacts: ['id', ''],
  calendar_days: ['date', ''],
  punches: ['id', ''],
  requests: ['id', ''],
  subscription_requests: ['id', ''],
};

export function createExportStore(database) {
  /**
   * Yields the rows of `sql` for each page of the enterprise's rows in the table `source`, which `sql` reads
   * as `page`. Each page is a complete query, so the connection is free between pages.
   */
  function* readPages(enterpriseId, { source, sql }, parameters) {
    const [keyColumn, initialKey] = SOURCE_KEYS[source] ?? ['rowid', 0];
    const selectKeys = database
      .prepare(
        `SELECT ${keyColumn} FROM ${source} WHERE enterprise_id = ? AND ${keyColumn} > ? ORDER BY 1 LIMIT ${PAGE_SIZE}`,
      )
      .pluck();
    const selectRows = database
      .prepare(
        `
        WITH page AS MATERIALIZED (
          SELECT source.* FROM json_each(:keys) AS page_key CROSS JOIN ${source} AS source
          ON source.${keyColumn} = page_key.value AND source.enterprise_id = :enterpriseId)
        ${sql}`,
      )
      .raw();

    let keys = selectKeys.all(enterpriseId, initialKey);
    while (keys.length > 0) {
      yield selectRows.all({ ...parameters, enterpriseId, keys: JSON.stringify(keys) });
      keys = selectKeys.all(enterpriseId, keys.at(-1));
    }
  }

  return { tables: EXPORT_TABLES, attachmentQueries: ATTACHMENT_QUERIES, readPages };
}
