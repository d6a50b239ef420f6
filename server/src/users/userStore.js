import { buildSearchText } from '@daybench/rules/searchText';
import { listPhoneForms } from './phoneNumbers.js';

const SELECT_USERS =
  'SELECT id, name, email, phone, avatar_url AS avatarUrl, locale, device_time_zone AS timeZone FROM users';

function addSearchTexts(user) {
  return {
    ...user,
    nameSearchText: buildSearchText([user.name]),
    searchText: buildSearchText([user.name, user.email, ...listPhoneForms(user.phone)]),
  };
}

export function createUserStore(database) {
  const insertUser = database.prepare(`
    INSERT INTO users (id, name, email, phone, locale, search_text, created_at)
    VALUES (:id, :name, :email, :phone, :locale, :searchText, :createdAt)`);
  const selectById = database.prepare(`${SELECT_USERS} WHERE id = ?`);
  const selectByIdentifier = {
    email: database.prepare(`${SELECT_USERS} WHERE email = ?`),
    phone: database.prepare(`${SELECT_USERS} WHERE phone = ?`),
  };
  const selectAnyAccount = database.prepare('SELECT 1 FROM users WHERE account_deleted_at IS NULL LIMIT 1');
  const selectDeletedAt = database.prepare('SELECT account_deleted_at FROM users WHERE id = ?').pluck();
  const updateUser = database.prepare(`
    UPDATE users SET name = :name, email = :email, phone = :phone, avatar_url = :avatarUrl, locale = :locale,
      device_time_zone = :timeZone, name_search_text = :nameSearchText, search_text = :searchText
    WHERE id = :id`);
  const markDeleted = database.prepare('UPDATE users SET account_deleted_at = ? WHERE id = ?');

  return {
    insertUser: (user) => insertUser.run(addSearchTexts(user)),
    getUser: (id) => selectById.get(id),
    findUserByIdentifier: ({ kind, value }) => selectByIdentifier[kind].get(value),
    hasAnyAccount: () => Boolean(selectAnyAccount.get()),
    isDeleted: (id) => Boolean(selectDeletedAt.get(id)),
    updateUser: (user) => updateUser.run(addSearchTexts(user)),
    markDeleted: (id, deletedAt) => markDeleted.run(deletedAt, id),
  };
}
