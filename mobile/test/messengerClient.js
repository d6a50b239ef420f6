import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { createSocketRealtime } from '../../adapters/realtime/socketRealtime';
import { createMessenger } from '../src/chats/sync/messenger';

/** A WebSocket that loses each received frame for which `device.shouldDropFrame(frame, socket)` holds. */
function createLossySocketClass(device) {
  return class LossySocket extends WebSocket {
    emit(name, ...values) {
      if (name === 'message' && device.shouldDropFrame(JSON.parse(values[0]), this)) return false;
      return super.emit(name, ...values);
    }
  };
}

/** The app's messenger and socket adapter for `user` of a test server, with storage that survives `restartApp`. */
export function createTestDevice(server, user, { ackTimeoutMs } = {}) {
  const storedEntries = new Map();
  const cachedValues = new Map();
  const getWithQuery = (path, query) => user.get(`${path}?${new URLSearchParams(query ?? {})}`);
  const device = {
    isOnline: false,
    shouldDropFrame: () => false,
    checkOnline: vi.fn(() => device.isOnline),
    onChatLost: vi.fn(),
  };
  const realtime = createSocketRealtime({
    WebSocketClass: createLossySocketClass(device),
    ackTimeoutMs,
    minReconnectDelayMs: 5,
    maxReconnectDelayMs: 50,
  });

  function startMessenger() {
    const messenger = createMessenger({
      userId: user.id,
      realtime,
      api: {
        listChatChanges: (chatId, cursor) => getWithQuery(`/chats/${chatId}/changes`, cursor),
        listMessages: (chatId, query) => getWithQuery(`/chats/${chatId}/messages`, query),
        uploadFile: (localFile) => localFile.upload(),
      },
      cache: {
        read: async (name) => cachedValues.get(name),
        write: (name, value) => cachedValues.set(name, value),
      },
      storage: {
        loadEntries: async () => [...storedEntries.values()].reverse(),
        saveEntry: async (entry) => storedEntries.set(entry.clientId, entry),
        deleteEntry: async (entry) => storedEntries.delete(entry.clientId),
      },
      isOnline: device.checkOnline,
      onChatLost: device.onChatLost,
      retryDelayMs: 5,
    });
    Object.assign(device, messenger);
  }

  function connect() {
    device.isOnline = true;
    realtime.connect({ serverUrl: server.url, token: user.token });
  }

  async function goOnline() {
    connect();
    await vi.waitUntil(realtime.isConnected, { timeout: 10_000, interval: 5 });
  }

  function goOffline() {
    device.isOnline = false;
    realtime.disconnect();
  }

  async function stopApp() {
    await device.stopMessenger();
    goOffline();
  }

  async function restartApp() {
    await stopApp();
    startMessenger();
    connect();
  }

  async function openChat(chat) {
    device.conversations.openConversation(chat.id);
    const conversation = device.conversations.getConversation(chat.id);
    await conversation.catchUp();
    return conversation;
  }

  startMessenger();
  return Object.assign(device, {
    realtime,
    goOnline,
    goOffline,
    stopApp,
    restartApp,
    openChat,
    sendText: (chat, body) =>
      device.queue.enqueueMessage({ chatId: chat.id, clientId: crypto.randomUUID(), body }),
    getQueuedEntries: () => device.queue.store.getState().entries,
  });
}
