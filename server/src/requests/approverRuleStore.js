export function createApproverRuleStore(database) {
  const selectSteps = database.prepare(`
    SELECT iif(user_id IS NULL, 'departmentHead', 'member') AS kind, user_id AS userId, users.name,
      users.avatar_url AS avatarUrl
    FROM approver_rule_steps LEFT JOIN users ON users.id = user_id
    WHERE enterprise_id = ? AND type = ? ORDER BY step_order`);
  const selectAnyStep = database.prepare('SELECT 1 FROM approver_rule_steps WHERE enterprise_id = ?');
  const insertStep = database.prepare(`
    INSERT INTO approver_rule_steps (enterprise_id, type, step_order, user_id) VALUES (?, ?, ?, ?)`);
  const deleteSteps = database.prepare(
    'DELETE FROM approver_rule_steps WHERE enterprise_id = ? AND type = ?',
  );
  const deleteUserSteps = database.prepare(
    'DELETE FROM approver_rule_steps WHERE enterprise_id = ? AND user_id = ?',
  );

  function replaceSteps(enterpriseId, type, steps) {
    deleteSteps.run(enterpriseId, type);
    steps.forEach((step, index) => insertStep.run(enterpriseId, type, index + 1, step.userId ?? null));
  }

  return {
    listSteps: (enterpriseId, type) => selectSteps.all(enterpriseId, type),
    hasRules: (enterpriseId) => selectAnyStep.get(enterpriseId) !== undefined,
    replaceSteps,
    deleteUserSteps: (enterpriseId, userId) => deleteUserSteps.run(enterpriseId, userId),
  };
}
