import { ATTACHMENT_QUERIES } from './tables/attachmentQueries.js';
import { ATTENDANCE_TABLES } from './tables/attendanceQueries.js';
import { DIRECTORY_TABLES } from './tables/directoryQueries.js';
import { REQUEST_TABLES } from './tables/requestQueries.js';
import { PROVIDER_TABLES, SERVICE_TABLES } from './tables/serviceQueries.js';
import { TASK_TABLES } from './tables/taskQueries.js';

// The queries name every exported column, so a new column stays private until it is added there.
const TABLES = [
  ...DIRECTORY_TABLES,
  ...ATTENDANCE_TABLES,
  ...REQUEST_TABLES,
  ...TASK_TABLES,
  ...SERVICE_TABLES,
];

const PAGE_SIZE = 100;

// The key by which each source table is paged, and a value below every key. The default is the rowid.
const SOURCE_KEYS = {
  enterprises: ['id', ''],
  credit_limits: ['enterprise_id', ''],
  invitations: ['id', ''],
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
  function* readPages(enterpriseId, { source, sql, spansEnterprises }, parameters) {
    const [keyColumn, initialKey] = SOURCE_KEYS[source] ?? ['rowid', 0];
    const ownerColumn = source === 'enterprises' ? 'id' : 'enterprise_id';
    const isInScope = spansEnterprises ? 'TRUE' : `source.${ownerColumn} = :enterpriseId`;
    const selectKeys = database
      .prepare(
        `SELECT ${keyColumn} FROM ${source} AS source WHERE ${isInScope} AND ${keyColumn} > :afterKey
        ORDER BY 1 LIMIT ${PAGE_SIZE}`,
      )
      .pluck();
    const selectRows = database
      .prepare(
        `
        WITH page AS MATERIALIZED (
          SELECT source.* FROM json_each(:keys) AS page_key CROSS JOIN ${source} AS source
          ON source.${keyColumn} = page_key.value AND ${isInScope})
        ${sql}`,
      )
      .raw();

    let keys = selectKeys.all({ enterpriseId, afterKey: initialKey });
    while (keys.length > 0) {
      yield selectRows.all({ ...parameters, enterpriseId, keys: JSON.stringify(keys) });
      keys = selectKeys.all({ enterpriseId, afterKey: keys.at(-1) });
    }
  }

  return {
    listTables: ({ isProvider }) => (isProvider ? [...TABLES, ...PROVIDER_TABLES] : TABLES),
    attachmentQueries: ATTACHMENT_QUERIES,
    readPages,
  };
}
