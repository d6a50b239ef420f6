import { useState } from 'react';
import { uploadFile } from '../api/fileApi';
import { listChatChanges, listMessages } from '../api/messageApi';
import { restoreDrafts } from '../data/draftStore';
import { readCachedValue, writeCachedValue } from '../data/offlineCache';
import { useDeviceStore } from '../device/deviceStore';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { useServices } from '../services/servicesContext';
import { onSessionEnd } from '../session/sessionLifecycle';
import { useSessionStore } from '../session/sessionStore';
import { createQueueStorage, deleteQueuedFilesExcept } from './queueStorage';
import { createMessenger } from './sync/messenger';

let sessionMessenger = null;

onSessionEnd(async ({ isExpired }) => {
  const messenger = sessionMessenger;
  sessionMessenger = null;
  await messenger?.stopMessenger();
  if (!isExpired) await deleteQueuedFilesExcept([]);
});

function startMessenger(realtime) {
  const { user, token } = useSessionStore.getState();
  restoreDrafts();
  return createMessenger({
    userId: user.id,
    realtime,
    api: { listChatChanges, listMessages, uploadFile },
    cache: { read: readCachedValue, write: (name, value) => writeCachedValue(name, value, token) },
    storage: createQueueStorage(),
    isOnline: () => useDeviceStore.getState().isOnline,
    onChatLost: () => showErrorToast(i18n.t('chats.messageDropped')),
  });
}

function getSessionMessenger(realtime) {
  sessionMessenger ??= startMessenger(realtime);
  return sessionMessenger;
}

/** The signed-in user's messenger. The first call starts it, and the end of the session stops it. */
export function useMessenger() {
  const { realtime } = useServices();
  const [messenger] = useState(() => getSessionMessenger(realtime));
  return messenger;
}
