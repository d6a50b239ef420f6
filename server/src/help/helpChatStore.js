const SELECT_CHATS = `
  SELECT help_chats.id, enterprise_id AS enterpriseId, enterprises.name AS enterpriseName, user_id AS userId,
    users.name AS userName, status, agent_id AS agentId, agents.name AS agentName, ticket_id AS ticketId,
    help_chats.created_at AS createdAt, handed_off_at AS handedOffAt,
    (SELECT body FROM help_messages WHERE chat_id = help_chats.id AND sender = 'user' AND body IS NOT NULL
      ORDER BY id LIMIT 1) AS question
  FROM help_chats
  JOIN enterprises ON enterprises.id = enterprise_id
  JOIN users ON users.id = user_id
  LEFT JOIN users AS agents ON agents.id = agent_id`;

export function createHelpChatStore(database) {
  const insertChat = database.prepare(`
    INSERT INTO help_chats (id, enterprise_id, user_id, status, created_at)
    VALUES (:id, :enterpriseId, :userId, 'bot', :createdAt)`);
  const updateChat = database.prepare(`
    UPDATE help_chats SET status = :status, agent_id = :agentId, ticket_id = :ticketId, handed_off_at = :handedOffAt
    WHERE id = :id`);
  const selectChat = database.prepare(`${SELECT_CHATS} WHERE help_chats.id = ?`);
  const selectOpenChat = database.prepare(
    `${SELECT_CHATS} WHERE enterprise_id = ? AND user_id = ? AND status <> 'ended'`,
  );
  const selectUserPage = database.prepare(`
    ${SELECT_CHATS} WHERE enterprise_id = :enterpriseId AND user_id = :userId AND help_chats.id < :beforeId
    ORDER BY help_chats.id DESC LIMIT :limit + 1`);
  const prepareDeskPage = (comparison, direction) =>
    database.prepare(`
      ${SELECT_CHATS}
      WHERE status = :status AND handed_off_at IS NOT NULL AND (handed_off_at, help_chats.id) ${comparison} (:handedOffAt, :id)
      ORDER BY handed_off_at ${direction}, help_chats.id ${direction} LIMIT :limit + 1`);
  const selectDeskOldestFirst = prepareDeskPage('>', 'ASC');
  const selectDeskNewestFirst = prepareDeskPage('<', 'DESC');
  const insertMessage = database.prepare(`
    INSERT INTO help_messages (chat_id, sender, sender_id, kind, body, article_ids, sent_at)
    VALUES (:chatId, :sender, :senderId, :kind, :body, :articleIds, :sentAt)`);
  const selectMessages = database.prepare(`
    SELECT help_messages.id, sender, users.name AS senderName, kind, body, article_ids AS articleIds, sent_at AS sentAt
    FROM help_messages LEFT JOIN users ON users.id = sender_id WHERE chat_id = ? ORDER BY help_messages.id`);

  return {
    insertChat: (chat) => insertChat.run(chat),
    updateChat: (chat) => updateChat.run(chat),
    findChat: (id) => selectChat.get(id),
    findOpenChat: (enterpriseId, userId) => selectOpenChat.get(enterpriseId, userId),
    listUserChats: (filter) => selectUserPage.all(filter),
    listDeskChats: ({ isOldestFirst, ...filter }) =>
      (isOldestFirst ? selectDeskOldestFirst : selectDeskNewestFirst).all(filter),
    insertMessage: ({ senderId = null, body = null, articleIds = [], ...message }) =>
      insertMessage.run({ ...message, senderId, body, articleIds: JSON.stringify(articleIds) }),
    listMessages: (chatId) =>
      selectMessages
        .all(chatId)
        .map((message) => ({ ...message, articleIds: JSON.parse(message.articleIds) })),
  };
}
