export function createJobStore(database) {
  const upsertJob = database.prepare(`
    INSERT OR REPLACE INTO jobs (type, key, due_at, payload) VALUES (:type, :key, :dueAt, :payload)`);
  const selectJob = database.prepare('SELECT due_at AS dueAt, payload FROM jobs WHERE type = ? AND key = ?');
  const selectDueJobs = database.prepare(
    'SELECT type, key FROM jobs WHERE due_at <= ? ORDER BY due_at LIMIT ?',
  );
  const selectDueJobOfTypes = database.prepare(
    'SELECT 1 FROM jobs WHERE due_at <= ? AND type IN (SELECT value FROM json_each(?))',
  );
  const selectNextDueAt = database.prepare('SELECT min(due_at) FROM jobs').pluck();
  const updateDueAt = database.prepare('UPDATE jobs SET due_at = ? WHERE type = ? AND key = ?');
  const deleteJob = database.prepare('DELETE FROM jobs WHERE type = ? AND key = ?');

  return {
    upsertJob: (job) => upsertJob.run(job),
    findJob: (type, key) => selectJob.get(type, key),
    listDueJobs: (now, limit) => selectDueJobs.all(now, limit),
    hasDueJobOfTypes: (now, types) => Boolean(selectDueJobOfTypes.get(now, JSON.stringify(types))),
    getNextDueAt: () => selectNextDueAt.get(),
    postponeJob: (type, key, dueAt) => updateDueAt.run(dueAt, type, key),
    deleteJob: (type, key) => deleteJob.run(type, key),
  };
}
