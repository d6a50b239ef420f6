export function createProviderStore(database) {
  const selectSettings = database.prepare(`
    SELECT default_credit_limit_cents AS defaultCreditLimitCents, payment_instructions AS paymentInstructions,
      staffed_hours AS staffedHours
    FROM provider_settings WHERE enterprise_id = ?`);
  const upsertSettings = database.prepare(`
    INSERT OR REPLACE INTO provider_settings
      (enterprise_id, default_credit_limit_cents, payment_instructions, staffed_hours)
    VALUES (:id, :defaultCreditLimitCents, :paymentInstructions, :staffedHours)`);

  const staffQuery = `
    SELECT user_id AS userId, enterprise_id AS enterpriseId, role, users.name, users.avatar_url AS avatarUrl
    FROM memberships JOIN users ON users.id = user_id
    WHERE enterprise_id = (SELECT id FROM enterprises WHERE is_provider = 1)
      AND memberships.status = 'active' AND role IN ('admin', 'agent')`;
  const selectStaff = database.prepare(`${staffQuery} ORDER BY users.search_text`);
  const selectStaffMember = database.prepare(`${staffQuery} AND user_id = ?`);

  function findSettings(providerId) {
    const row = selectSettings.get(providerId);
    return row && { ...row, staffedHours: JSON.parse(row.staffedHours) };
  }

  return {
    findSettings,
    saveSettings: (provider) =>
      upsertSettings.run({ ...provider, staffedHours: JSON.stringify(provider.staffedHours) }),
    listStaff: () => selectStaff.all(),
    findStaffMember: (userId) => selectStaffMember.get(userId),
  };
}
