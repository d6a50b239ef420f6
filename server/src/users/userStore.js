const SELECT_USERS = 'SELECT id, name, email, phone, avatar_url AS avatarUrl, locale FROM users';

export function createUserStore(database) {
  const insertUser = database.prepare(`
    INSERT INTO users (id, name, email, phone, locale, search_text, created_at)
    VALUES (:id, :name, :email, :phone, :locale, :searchText, :createdAt)`);
  const selectById = database.prepare(`${SELECT_USERS} WHERE id = ?`);
  const selectByIdentifier = {
    email: database.prepare(`${SELECT_USERS} WHERE email = ?`),
    phone: database.prepare(`${SELECT_USERS} WHERE phone = ?`),
  };
  const updateUser = database.prepare(`
    UPDATE users SET name = :name, locale = :locale, search_text = :searchText WHERE id = :id`);

  return {
    insertUser: (user) => insertUser.run(user),
    getUser: (id) => selectById.get(id),
    findUserByIdentifier: ({ kind, value }) => selectByIdentifier[kind].get(value),
    updateUser: (user) => updateUser.run(user),
  };
}
