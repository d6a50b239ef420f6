import { createStore } from 'zustand/vanilla';

const MAX_FAILURE_COUNT = 3;
const UNTRIED = { failureCount: 0, isFailed: false };
// After these, the same message can still succeed.
const TRANSIENT_STATUSES = [401, 429];

function isFinalRefusal({ status }) {
  return status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}

/**
 * Unsent messages. Each chat sends one at a time, which keeps their order, and the server ignores a repeated
 * `clientId`, which makes every retry safe.
 *
 * - `sendEntry(entry)` resolves once the server has stored the message.
 * - `storage` has `loadEntries()`, `saveEntry(entry)` and `deleteEntry(entry)`, none of which rejects.
 * - `onChatLost()` is called when a message is dropped because the user is no longer in its chat.
 */
export function createSendQueue({ sendEntry, storage, isOnline, onChatLost, retryDelayMs = 2000 }) {
  const store = createStore(() => ({ entries: [] }));
  const sendingChatIds = new Set();
  const retryTimers = new Map();
  let isStopped = false;
  // Storage operations run in sequence, so that a deletion cannot overtake its save.
  let lastStorageOperation = restoreEntries();

  const getEntries = () => store.getState().entries;
  const isWaitingIn = (chatId) => (entry) => entry.chatId === chatId && !entry.refusalMessage;
  const hasClientId = (clientId) => (entry) => entry.clientId === clientId;

  async function restoreEntries() {
    const stored = (await storage.loadEntries()).sort((first, second) => first.position - second.position);
    store.setState({ entries: [...stored, ...getEntries()] });
    resumeAllChats();
  }

  function updateEntries(isMatch, changes) {
    store.setState({
      entries: getEntries().map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)),
    });
  }

  function removeEntry(entry) {
    store.setState({ entries: getEntries().filter(({ clientId }) => clientId !== entry.clientId) });
    lastStorageOperation = lastStorageOperation.then(() => storage.deleteEntry(entry));
  }

  /** Time offline uses up no tries. After the last try, the messages behind this one fail with it. */
  function recordFailure({ chatId, clientId, failureCount: previousCount }) {
    const failureCount = previousCount + (isOnline() ? 1 : 0);
    if (failureCount > previousCount) updateEntries(hasClientId(clientId), { failureCount });
    if (failureCount >= MAX_FAILURE_COUNT) return updateEntries(isWaitingIn(chatId), { isFailed: true });
    const delayMs = retryDelayMs * 2 ** Math.max(0, failureCount - 1);
    retryTimers.set(
      chatId,
      setTimeout(() => drainChat(chatId), delayMs),
    );
  }

  /** Resolves with whether the chat's next message may follow. */
  async function attemptEntry(entry) {
    try {
      if (!isOnline()) throw new Error('The device is offline');
      await sendEntry(entry);
      removeEntry(entry);
      if (entry.isFailed) updateEntries(isWaitingIn(entry.chatId), UNTRIED);
    } catch (error) {
      if (!isFinalRefusal(error)) {
        recordFailure(entry);
        return false;
      }
      if (error.status === 404) {
        removeEntry(entry);
        onChatLost();
      } else {
        updateEntries(hasClientId(entry.clientId), { isFailed: true, refusalMessage: error.message });
      }
    }
    return true;
  }

  async function drainChat(chatId) {
    if (sendingChatIds.has(chatId)) return;
    sendingChatIds.add(chatId);
    clearTimeout(retryTimers.get(chatId));
    await lastStorageOperation;
    while (!isStopped) {
      const entry = getEntries().find(isWaitingIn(chatId));
      if (!entry || !(await attemptEntry(entry))) break;
    }
    sendingChatIds.delete(chatId);
  }

  /** Failed messages are tried again too, and keep their mark until they succeed. */
  function resumeAllChats() {
    updateEntries((entry) => entry.refusalMessage, { refusalMessage: null });
    for (const { chatId } of getEntries()) drainChat(chatId);
  }

  function retryChat(chatId) {
    updateEntries((entry) => entry.chatId === chatId, { ...UNTRIED, refusalMessage: null });
    drainChat(chatId);
  }

  /** `message` has at least `chatId` and `clientId`. */
  function enqueueMessage(message) {
    const head = getEntries().find(isWaitingIn(message.chatId));
    const position = Math.max(Date.now(), (getEntries().at(-1)?.position ?? 0) + 1);
    const entry = { ...message, ...UNTRIED, position };
    store.setState({ entries: [...getEntries(), entry] });
    lastStorageOperation = lastStorageOperation.then(() => storage.saveEntry(entry));
    if (head?.isFailed) retryChat(entry.chatId);
    else if (!head) drainChat(entry.chatId);
  }

  function stopQueue() {
    isStopped = true;
    retryTimers.forEach((timer) => clearTimeout(timer));
    return lastStorageOperation;
  }

  const hasEntry = (clientId) => getEntries().some(hasClientId(clientId));

  return { store, hasEntry, enqueueMessage, removeEntry, retryChat, resumeAllChats, stopQueue };
}
