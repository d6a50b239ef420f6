const COLUMNS = `
  friend_id AS userId, friend_id AS friendId, name, avatar_url AS avatarUrl, status, requester_id AS requesterId`;
const FROM_FRIENDS = 'FROM friendships JOIN users ON users.id = friend_id WHERE user_id = :userId';
const PAIR_CONDITION =
  '(user_id = :userId AND friend_id = :friendId) OR (user_id = :friendId AND friend_id = :userId)';

export function createFriendStore(database) {
  const insertRequest = database.prepare(`
    INSERT INTO friendships (user_id, friend_id, requester_id, status)
    VALUES (:userId, :friendId, :userId, 'pending'), (:friendId, :userId, :userId, 'pending')`);
  const markAccepted = database.prepare(`UPDATE friendships SET status = 'accepted' WHERE ${PAIR_CONDITION}`);
  const deleteFriendship = database.prepare(`DELETE FROM friendships WHERE ${PAIR_CONDITION}`);
  const selectFriend = database.prepare(`SELECT ${COLUMNS} ${FROM_FRIENDS} AND friend_id = :friendId`);
  const selectFriendIds = database.prepare('SELECT friend_id FROM friendships WHERE user_id = ?').pluck();
  const selectPage = database.prepare(`
    SELECT ${COLUMNS}, name_search_text AS sortKey ${FROM_FRIENDS}
      AND (:status IS NULL OR status = :status) AND (name_search_text, friend_id) > (:afterSortKey, :afterId)
    ORDER BY name_search_text, friend_id LIMIT :limit + 1`);

  return {
    insertRequest: (userId, friendId) => insertRequest.run({ userId, friendId }),
    markAccepted: (userId, friendId) => markAccepted.run({ userId, friendId }),
    deleteFriendship: (userId, friendId) => deleteFriendship.run({ userId, friendId }),
    findFriend: (userId, friendId) => selectFriend.get({ userId, friendId }),
    listFriendIds: (userId) => selectFriendIds.all(userId),
    listFriends: (filter) => selectPage.all(filter),
  };
}
