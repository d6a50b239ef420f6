export function createMonitoringStore(database) {
  const selectSettings = database.prepare(`
    SELECT token_created_at AS tokenCreatedAt, token_used_at AS tokenUsedAt, is_provider_allowed AS isProviderAllowed
    FROM monitoring_settings WHERE enterprise_id = ?`);
  const upsertProviderAccess = database.prepare(`
    INSERT INTO monitoring_settings (enterprise_id, is_provider_allowed) VALUES (?, ?)
    ON CONFLICT (enterprise_id) DO UPDATE SET is_provider_allowed = excluded.is_provider_allowed`);
  const upsertToken = database.prepare(`
    INSERT INTO monitoring_settings (enterprise_id, token_hash, token_created_at)
    VALUES (:enterpriseId, :tokenHash, :createdAt)
    ON CONFLICT (enterprise_id) DO UPDATE SET token_hash = :tokenHash, token_created_at = :createdAt, token_used_at = NULL`);
  const selectEnterpriseId = database
    .prepare('SELECT enterprise_id FROM monitoring_settings WHERE token_hash = ?')
    .pluck();
  const updateTokenUsedAt = database.prepare(
    'UPDATE monitoring_settings SET token_used_at = ? WHERE enterprise_id = ?',
  );
  const deleteSettings = database.prepare('DELETE FROM monitoring_settings WHERE enterprise_id = ?');
  const selectMonitoredPage = database.prepare(`
    SELECT id, name FROM monitoring_settings JOIN enterprises ON id = enterprise_id
    WHERE is_provider_allowed = 1 AND enterprise_id < :beforeId ORDER BY enterprise_id DESC LIMIT :limit + 1`);

  function getSettings(enterpriseId) {
    const row = selectSettings.get(enterpriseId) ?? { tokenCreatedAt: null, tokenUsedAt: null };
    return { ...row, isProviderAllowed: row.isProviderAllowed === 1 };
  }

  return {
    getSettings,
    saveProviderAccess: (enterpriseId, isAllowed) =>
      upsertProviderAccess.run(enterpriseId, Number(isAllowed)),
    saveToken: (token) => upsertToken.run(token),
    findEnterpriseId: (tokenHash) => selectEnterpriseId.get(tokenHash),
    updateTokenUsedAt: (enterpriseId, usedAt) => updateTokenUsedAt.run(usedAt, enterpriseId),
    deleteSettings: (enterpriseId) => deleteSettings.run(enterpriseId),
    listMonitoredEnterprises: (page) => selectMonitoredPage.all(page),
  };
}
