export function createQuotaStore(database) {
  const selectUsedBytes = database.prepare('SELECT used_bytes FROM storage_usage').pluck();
  const selectOwnerBytes = database
    .prepare('SELECT used_bytes FROM owner_storage_usage WHERE owner_id = ?')
    .pluck();
  const selectPageCount = database.prepare('PRAGMA page_count').pluck();
  const pageSize = database.pragma('page_size', { simple: true });

  return {
    getUsedBytes: () => selectUsedBytes.get(),
    getOwnerBytes: (ownerId) => selectOwnerBytes.get(ownerId) ?? 0,
    /** Includes the changes of the open transaction. */
    getDatabaseBytes: () => selectPageCount.get() * pageSize,
  };
}
