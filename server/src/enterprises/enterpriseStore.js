const SELECT_ENTERPRISES = `
  SELECT id, name, industry, time_zone AS timeZone, currency, invite_code AS inviteCode, geofence,
    is_provider AS isProvider, created_at AS createdAt
  FROM enterprises`;

function toEnterprise(row) {
  return row && { ...row, geofence: JSON.parse(row.geofence), isProvider: Boolean(row.isProvider) };
}

export function createEnterpriseStore(database) {
  const insertEnterprise = database.prepare(`
    INSERT INTO enterprises (id, name, industry, time_zone, currency, invite_code, created_at)
    VALUES (:id, :name, :industry, :timeZone, :currency, :inviteCode, :createdAt)`);
  const selectById = database.prepare(`${SELECT_ENTERPRISES} WHERE id = ?`);
  const selectByInviteCode = database.prepare(`${SELECT_ENTERPRISES} WHERE invite_code = ?`);
  const selectProvider = database.prepare(`${SELECT_ENTERPRISES} WHERE is_provider = 1`);
  const selectForUser = database.prepare(`
    SELECT enterprise_id AS id FROM memberships
    WHERE user_id = :userId AND status = 'active' AND enterprise_id < :beforeId
    ORDER BY enterprise_id DESC LIMIT :limit + 1`);
  const updateEnterprise = database.prepare(`
    UPDATE enterprises SET name = :name, industry = :industry, currency = :currency, invite_code = :inviteCode,
      geofence = :geofence
    WHERE id = :id`);
  const markAsProvider = database.prepare('UPDATE enterprises SET is_provider = 1 WHERE id = ?');
  const markClosed = database.prepare(
    'UPDATE enterprises SET closed_at = ?, invite_code = NULL, is_provider = 0 WHERE id = ?',
  );
  const selectOpen = database.prepare(`${SELECT_ENTERPRISES} WHERE closed_at IS NULL ORDER BY id`);

  return {
    insertEnterprise: (enterprise) => insertEnterprise.run(enterprise),
    getEnterprise: (id) => toEnterprise(selectById.get(id)),
    findByInviteCode: (inviteCode) => toEnterprise(selectByInviteCode.get(inviteCode)),
    findProvider: () => toEnterprise(selectProvider.get()),
    listForUser: (filter) => selectForUser.all(filter),
    updateEnterprise: ({ geofence, ...enterprise }) =>
      updateEnterprise.run({ ...enterprise, geofence: geofence && JSON.stringify(geofence) }),
    markClosed: (id, closedAt) => markClosed.run(closedAt, id),
    listOpenEnterprises: () => selectOpen.all().map(toEnterprise),
    markAsProvider: (id) => markAsProvider.run(id),
  };
}
