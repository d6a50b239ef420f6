import { getChat } from '../api/conversationApi';
import { useRealtimeEvent } from '../data/useRealtimeEvent';
import { useDeviceStore } from '../device/deviceStore';
import { i18n } from '../i18n/i18n';
import { useTabBadge } from '../navigation/tabStore';
import { useServices } from '../services/servicesContext';
import { useCurrentUser } from '../session/sessionStore';
import { useUnreadMessageCount } from './chatResources';
import { describeMessage } from './messageText';
import { useMessenger } from './useMessenger';

async function announceMessage(push, userId, message) {
  if (!(await push.isRegistered())) return;
  const chat = await getChat(message.chatId);
  if (chat.isMuted && !message.mentionIds?.includes(userId)) return;
  await push.schedule({
    id: `chat/${chat.id}`,
    title: chat.kind === 'group' ? `${message.senderName} · ${chat.title}` : chat.title,
    body: describeMessage(message, i18n.t),
    delayMs: 0,
    path: `/chats/${chat.id}`,
    enterpriseId: chat.enterpriseId,
  });
}

/** What runs on every screen: the send queue, the badge on Messages, and notifications in the background. */
export function useMessaging() {
  const { push } = useServices();
  const user = useCurrentUser();
  useMessenger();
  useTabBadge('messages', useUnreadMessageCount());

  useRealtimeEvent('message.new', (message) => {
    if (message.senderId === user.id || useDeviceStore.getState().isForeground) return;
    // The badge and the mail digest still report a message whose notification fails.
    announceMessage(push, user.id, message).catch(() => {});
  });
}
