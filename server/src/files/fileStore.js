export function createFileStore(database) {
  const insertFile = database.prepare(`
    INSERT INTO files (id, owner_id, name, type, size, unattached_since)
    VALUES (:id, :ownerId, :name, :type, :size, :now)`);
  const selectFile = database.prepare('SELECT id, name, type, size FROM files WHERE id = ?');
  const selectOwnerId = database.prepare('SELECT owner_id FROM files WHERE id = ?').pluck();
  const selectLinks = database.prepare(`
    SELECT record_type AS recordType, record_id AS recordId FROM file_links WHERE file_id = ?`);
  const selectAttached = database.prepare(`
    SELECT id, name, type, size FROM file_links JOIN files ON files.id = file_id
    WHERE record_type = ? AND record_id = ? ORDER BY position`);
  const insertLink = database.prepare(`
    INSERT INTO file_links (record_type, record_id, position, file_id) VALUES (?, ?, ?, ?)`);
  const deleteLinks = database
    .prepare('DELETE FROM file_links WHERE record_type = ? AND record_id = ? RETURNING file_id')
    .pluck();
  const updateUnattachedSince = database.prepare(`
    UPDATE files SET unattached_since = iif(EXISTS (SELECT 1 FROM file_links WHERE file_id = :fileId), NULL, :now)
    WHERE id = :fileId`);
  const deleteUnattached = database
    .prepare('DELETE FROM files WHERE unattached_since < ? RETURNING id')
    .pluck();

  function replaceLinks({ recordType, recordId, fileIds, now }) {
    const previousIds = deleteLinks.all(recordType, recordId);
    fileIds.forEach((fileId, index) => insertLink.run(recordType, recordId, index, fileId));
    for (const fileId of new Set([...previousIds, ...fileIds])) updateUnattachedSince.run({ fileId, now });
  }

  return {
    insertFile: (file) => insertFile.run(file),
    findFile: (id) => selectFile.get(id),
    findOwnerId: (id) => selectOwnerId.get(id),
    listLinks: (fileId) => selectLinks.all(fileId),
    listAttachedFiles: (recordType, recordId) => selectAttached.all(recordType, recordId),
    replaceLinks,
    deleteUnattachedFiles: (time) => deleteUnattached.all(time),
  };
}
