import { randomUUID } from 'node:crypto';

export function createDirectChat(firm, user, peer) {
  return user.post('/chats', { kind: 'direct', enterpriseId: firm.id, memberIds: [peer.id] });
}

export function createGroup(firm, owner, members, title = 'Showroom') {
  return owner.post('/chats', {
    kind: 'group',
    enterpriseId: firm.id,
    memberIds: members.map(({ id }) => id),
    title,
  });
}

export function sendMessage(user, chat, body, fields) {
  return user.post(`/chats/${chat.id}/messages`, { clientId: randomUUID(), body, ...fields });
}

/** Stores the messages 'Message 1' to `Message ${count}` in one transaction, and returns them. */
export function fillChat(server, user, chat, count) {
  const { services, write } = server.context;
  const storeMessage = (_, index) =>
    services.messages.sendMessage(user, chat.id, { clientId: randomUUID(), body: `Message ${index + 1}` });
  return write(() => Array.from({ length: count }, storeMessage));
}

export async function markRead(user, message) {
  const { sendFrame, socket } = await user.openSocket();
  const reply = await sendFrame('message.read', { chatId: message.chatId, messageId: message.id });
  socket.close();
  return reply;
}

/** Lists the latest page, newest first. */
export async function listMessages(user, chat) {
  return (await user.get(`/chats/${chat.id}/messages`)).items;
}

export async function getUnreadCount(user, chat) {
  return (await user.get(`/chats/${chat.id}`)).unread;
}
