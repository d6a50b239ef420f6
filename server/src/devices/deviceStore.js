import { buildTermsCondition } from '../members/nameSearch.js';

const SELECT_DEVICES = `
  SELECT devices.id, enterprise_id AS enterpriseId, devices.name, hostname, type, owner_id AS ownerId,
    users.name AS ownerName, purchase_date AS purchaseDate, warranty_end_date AS warrantyEndDate,
    devices.created_at AS createdAt
  FROM devices LEFT JOIN users ON users.id = owner_id`;

export function createDeviceStore(database) {
  const preparePage = (condition) =>
    database.prepare(`
      ${SELECT_DEVICES}
      WHERE enterprise_id = :enterpriseId AND ${condition} AND name_key > :afterKey
        AND ${buildTermsCondition('devices.search_text')}
      ORDER BY name_key LIMIT :limit + 1`);
  const selectPage = preparePage('TRUE');
  const selectOwnerPage = preparePage('owner_id = :ownerId');
  const upsertDevice = database.prepare(`
    INSERT INTO devices (id, enterprise_id, name, name_key, hostname, hostname_key, search_text, type, owner_id,
      purchase_date, warranty_end_date, created_at)
    VALUES (:id, :enterpriseId, :name, :nameKey, :hostname, :hostnameKey, :searchText, :type, :ownerId,
      :purchaseDate, :warrantyEndDate, :createdAt)
    ON CONFLICT (id) DO UPDATE SET name = :name, name_key = :nameKey, hostname = :hostname,
      hostname_key = :hostnameKey, search_text = :searchText, type = :type, owner_id = :ownerId,
      purchase_date = :purchaseDate, warranty_end_date = :warrantyEndDate`);
  const selectDevice = database.prepare(`${SELECT_DEVICES} WHERE devices.id = ?`);
  const selectByKey = database.prepare(`
    ${SELECT_DEVICES}
    WHERE (enterprise_id = :enterpriseId AND name_key = :key) OR (enterprise_id = :enterpriseId AND hostname_key = :key)`);
  const selectOwnedNames = database
    .prepare('SELECT name FROM devices WHERE enterprise_id = ? AND owner_id = ?')
    .pluck();
  const countDevices = database.prepare('SELECT count(*) FROM devices WHERE enterprise_id = ?').pluck();
  const clearOwner = database.prepare(
    'UPDATE devices SET owner_id = NULL WHERE enterprise_id = ? AND owner_id = ?',
  );
  const deleteDevice = database.prepare('DELETE FROM devices WHERE id = ?');

  return {
    upsertDevice: (device) => upsertDevice.run(device),
    findDevice: (id) => selectDevice.get(id),
    findByKey: (enterpriseId, key) => selectByKey.get({ enterpriseId, key }),
    listDevices: (filter) => (filter.ownerId ? selectOwnerPage : selectPage).all(filter),
    listOwnedNames: (enterpriseId, ownerId) => selectOwnedNames.all(enterpriseId, ownerId),
    countDevices: (enterpriseId) => countDevices.get(enterpriseId),
    clearOwner: (enterpriseId, ownerId) => clearOwner.run(enterpriseId, ownerId),
    deleteDevice: (id) => deleteDevice.run(id),
  };
}
