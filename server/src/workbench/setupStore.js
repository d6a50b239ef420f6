export function createSetupStore(database) {
  const insertStep = database.prepare(
    'INSERT OR IGNORE INTO confirmed_setup_steps (enterprise_id, step) VALUES (?, ?)',
  );
  const selectSteps = database
    .prepare('SELECT step FROM confirmed_setup_steps WHERE enterprise_id = ?')
    .pluck();

  return {
    confirmStep: (enterpriseId, step) => insertStep.run(enterpriseId, step),
    listConfirmedSteps: (enterpriseId) => selectSteps.all(enterpriseId),
  };
}
