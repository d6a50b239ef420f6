import { buildTermsCondition } from '../members/nameSearch.js';

const COLUMNS = 'id, enterprise_id AS enterpriseId, name, company, phone, note';

export function createExternalContactStore(database) {
  const upsertContact = database.prepare(`
    INSERT OR REPLACE INTO external_contacts (id, enterprise_id, name, company, phone, note, search_text)
    VALUES (:id, :enterpriseId, :name, :company, :phone, :note, :searchText)`);
  const deleteContact = database.prepare('DELETE FROM external_contacts WHERE id = ?');
  const selectById = database.prepare(`SELECT ${COLUMNS} FROM external_contacts WHERE id = ?`);
  const countContacts = database
    .prepare('SELECT count(*) FROM external_contacts WHERE enterprise_id = ?')
    .pluck();
  const selectPage = database.prepare(`
    SELECT ${COLUMNS}, search_text AS sortKey FROM external_contacts
    WHERE enterprise_id = :enterpriseId AND (search_text, id) > (:afterSortKey, :afterId)
      AND ${buildTermsCondition('search_text')}
    ORDER BY search_text, id LIMIT :limit + 1`);

  return {
    saveContact: (contact) => upsertContact.run(contact),
    deleteContact: (id) => deleteContact.run(id),
    findContact: (id) => selectById.get(id),
    countContacts: (enterpriseId) => countContacts.get(enterpriseId),
    listContacts: (filter) => selectPage.all(filter),
  };
}
