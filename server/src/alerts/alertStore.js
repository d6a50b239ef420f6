/** `readAt` is that of the reader `:userId`. */
export const SELECT_ALERTS = `
  SELECT alerts.id, alerts.enterprise_id AS enterpriseId, source, device, device_id AS deviceId, level, text, at,
    last_received_at AS lastReceivedAt, repeat_count AS repeatCount, resolved_at AS resolvedAt,
    (SELECT owner_id FROM devices WHERE devices.id = device_id) AS ownerId,
    (SELECT read_at FROM alert_reads WHERE alert_id = alerts.id AND user_id = :userId) AS readAt
  FROM alerts`;

export function createAlertStore(database) {
  const insertAlert = database.prepare(`
    INSERT INTO alerts (id, enterprise_id, source, fingerprint, device, device_key, device_id, level, text, at,
      received_at, last_received_at)
    VALUES (:id, :enterpriseId, :source, :fingerprint, :device, :deviceKey, :deviceId, :level, :text, :at,
      :receivedAt, :receivedAt)`);
  const selectAlert = database.prepare(`${SELECT_ALERTS} WHERE id = :id`);
  const selectUnresolved = database.prepare(`
    SELECT id, level FROM alerts
    WHERE enterprise_id = :enterpriseId AND source = :source AND fingerprint = :fingerprint AND resolved_at IS NULL`);
  const recordRepeat = database.prepare(`
    UPDATE alerts SET level = :level, text = :text, last_received_at = :receivedAt, repeat_count = repeat_count + 1
    WHERE id = :id`);
  const resolveAlert = database.prepare('UPDATE alerts SET resolved_at = ? WHERE id = ?');
  const linkDevice = database.prepare(`
    UPDATE alerts SET device_id = :id, device = :name, device_key = :nameKey
    WHERE device_id = :id OR (enterprise_id = :enterpriseId AND device_key IN (:nameKey, :hostnameKey))`);
  const insertRead = database.prepare(
    'INSERT OR IGNORE INTO alert_reads (alert_id, user_id, read_at) VALUES (?, ?, ?)',
  );
  const deleteReads = database.prepare('DELETE FROM alert_reads WHERE alert_id = ?');

  return {
    insertAlert: (alert) => insertAlert.run(alert),
    findAlert: (id, userId = null) => selectAlert.get({ id, userId }),
    findUnresolved: (identity) => selectUnresolved.get(identity),
    recordRepeat: (repeat) => recordRepeat.run(repeat),
    resolveAlert: (id, resolvedAt) => resolveAlert.run(resolvedAt, id),
    /** Gives the alerts of a device its current name, those from before it was registered included. */
    linkDevice: (device) => linkDevice.run(device),
    insertRead: (alertId, userId, readAt) => insertRead.run(alertId, userId, readAt),
    deleteReads: (alertId) => deleteReads.run(alertId),
  };
}
