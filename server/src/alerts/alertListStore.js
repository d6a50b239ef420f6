import { SELECT_ALERTS } from './alertStore.js';

const HAS_DEVICE_KEY = 'device_key IN (SELECT value FROM json_each(:deviceKeys))';
const IN_SCOPE = `enterprise_id = :enterpriseId AND (:deviceKeys IS NULL OR ${HAS_DEVICE_KEY})`;
const FROM_UNRESOLVED = `FROM alerts INDEXED BY alerts_unresolved WHERE resolved_at IS NULL AND ${IN_SCOPE}`;

function toParameters({ deviceKeys, ...filter }) {
  return { ...filter, deviceKeys: deviceKeys && JSON.stringify(deviceKeys) };
}

/** Queries over a scope, `{ enterpriseId, userId, deviceKeys }`. Null `deviceKeys` select every device. */
export function createAlertListStore(database) {
  const preparePage = (indexName, condition) =>
    database.prepare(`
      ${SELECT_ALERTS} INDEXED BY ${indexName}
      WHERE enterprise_id = :enterpriseId AND ${condition} AND (resolved_at IS NULL) = :isUnresolved AND id < :beforeId
      ORDER BY id DESC LIMIT :limit + 1`);
  const selectPage = preparePage('alerts_by_enterprise', 'TRUE');
  const selectLevelPage = preparePage('alerts_by_level', 'level = :level');
  const selectDevicePage = preparePage(
    'alerts_by_device_key',
    `${HAS_DEVICE_KEY} AND (:level IS NULL OR level = :level)`,
  );
  const countUnread = database
    .prepare(
      `SELECT count(*) ${FROM_UNRESOLVED}
        AND NOT EXISTS (SELECT 1 FROM alert_reads WHERE alert_id = alerts.id AND user_id = :userId)`,
    )
    .pluck();
  const markUnresolvedRead = database.prepare(`
    INSERT OR IGNORE INTO alert_reads (alert_id, user_id, read_at) SELECT id, :userId, :readAt ${FROM_UNRESOLVED}`);
  const prepareRecentCounts = (indexName, condition) =>
    database.prepare(`
      SELECT device, device_id AS deviceId, count(*) AS count FROM alerts INDEXED BY ${indexName}
      WHERE enterprise_id = :enterpriseId AND ${condition} AND received_at >= :recentSince AND level <> 'info'
      GROUP BY device_key`);
  const countAllRecent = prepareRecentCounts('alerts_by_age', 'TRUE');
  const countRecentOfDevices = prepareRecentCounts('alerts_by_device_key', HAS_DEVICE_KEY);
  // With min(), SQLite takes the other columns from the row that holds the minimum.
  const selectStaleByDevice = database.prepare(`
    SELECT id AS alertId, device, device_id AS deviceId, text, min(received_at) AS receivedAt ${FROM_UNRESOLVED}
      AND received_at <= :staleBefore AND level <> 'info' GROUP BY device_key`);

  function getPageStatement({ deviceKeys, level }) {
    if (deviceKeys) return selectDevicePage;
    return level ? selectLevelPage : selectPage;
  }

  return {
    listAlerts: (filter) =>
      getPageStatement(filter).all({ ...toParameters(filter), isUnresolved: Number(filter.isUnresolved) }),
    countUnread: (scope) => countUnread.get(toParameters(scope)),
    markUnresolvedRead: (filter) => markUnresolvedRead.run(toParameters(filter)),
    countRecentByDevice: (filter) =>
      (filter.deviceKeys ? countRecentOfDevices : countAllRecent).all(toParameters(filter)),
    listStaleByDevice: (filter) => selectStaleByDevice.all(toParameters(filter)),
  };
}
