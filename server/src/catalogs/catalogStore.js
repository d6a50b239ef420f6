export function createCatalogStore(database) {
  const selectVersion = database.prepare('SELECT version FROM catalogs WHERE name = ?').pluck();
  const selectEntries = database.prepare('SELECT entries FROM catalogs WHERE name = ?').pluck();
  const upsertEntries = database.prepare(`
    INSERT INTO catalogs (name, version, entries) VALUES (?, 1, ?)
    ON CONFLICT DO UPDATE SET version = version + 1, entries = excluded.entries`);

  return {
    getVersion: (name) => selectVersion.get(name) ?? 0,
    getEntries: (name) => JSON.parse(selectEntries.get(name)),
    saveEntries: (name, entries) => upsertEntries.run(name, JSON.stringify(entries)),
  };
}
