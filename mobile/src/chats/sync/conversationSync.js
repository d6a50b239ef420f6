import { createStore } from 'zustand/vanilla';
import {
  applyCatchUp,
  applyEvent,
  applyNewerPage,
  applyOlderPage,
  applyTargetPage,
  EMPTY_CONVERSATION,
  hasOlderMessages,
  selectMessages,
  shrinkToLatest,
} from './conversationState';

const PAGE_SIZE = 30;
// Live messages do not move the cursor. Catching up at this distance keeps the next catch-up small.
const MAX_CURSOR_LAG = 50;
const CACHE_WRITE_DELAY_MS = 300;

/** Keeps the `store` of one chat in step with the server and with the offline cache. */
export function createConversation(chatId, { api, cache, realtime, userId }) {
  const store = createStore(() => EMPTY_CONVERSATION);
  const eventBuffers = new Set();
  const cacheName = `conversation/${chatId}`;
  let lastCatchUp = cache.read(cacheName).then((cached) => cached && store.setState(cached));
  let isCatchUpQueued = false;
  let isPaging = false;
  let cacheTimer = null;
  let newestShownMessage = null;

  store.subscribe(() => {
    cacheTimer ??= setTimeout(() => {
      cacheTimer = null;
      cache.write(cacheName, shrinkToLatest(store.getState()));
    }, CACHE_WRITE_DELAY_MS);
  });

  /** Events that arrive during `request` may be newer than its answer, so they are applied again after it. */
  async function applyAnswer(request, reduceAnswer) {
    const events = [];
    eventBuffers.add(events);
    try {
      const answer = await request;
      store.setState((state) => events.reduce(applyEvent, reduceAnswer(state, answer)));
    } catch (error) {
      store.setState(error.status === 404 ? { ...EMPTY_CONVERSATION, error } : { error });
    } finally {
      eventBuffers.delete(events);
    }
  }

  function sendReceipt() {
    const member = store.getState().chat?.members.find((candidate) => candidate.userId === userId);
    if (newestShownMessage?.sequence > member?.readSequence) {
      // A lost receipt is sent again after the next catch-up.
      realtime.send('message.read', { chatId, messageId: newestShownMessage.id }).catch(() => {});
    }
  }

  /** Catch-ups run one at a time. Calls made while one is waiting share it. */
  function catchUp() {
    if (isCatchUpQueued) return lastCatchUp;
    isCatchUpQueued = true;
    lastCatchUp = lastCatchUp.then(async () => {
      isCatchUpQueued = false;
      await applyAnswer(api.listChatChanges(chatId, store.getState().cursor), applyCatchUp);
      sendReceipt();
    });
    return lastCatchUp;
  }

  function handleEvent(event) {
    const { chat, cursor } = store.getState();
    for (const events of eventBuffers) events.push(event);
    store.setState((state) => applyEvent(state, event));
    if (event.type !== 'message.new' || !chat) return;
    const { sequence } = event.data;
    if (sequence > chat.lastSequence + 1 || sequence > cursor.afterSequence + MAX_CURSOR_LAG) catchUp();
  }

  function loadPage(beforeSequence, reducePage) {
    return applyAnswer(api.listMessages(chatId, { beforeSequence, limit: PAGE_SIZE }), reducePage);
  }

  async function loadAdjacentPage(beforeSequence, reducePage) {
    if (isPaging) return;
    isPaging = true;
    await loadPage(beforeSequence, reducePage);
    isPaging = false;
  }

  async function loadOlder() {
    const state = store.getState();
    if (hasOlderMessages(state)) await loadAdjacentPage(selectMessages(state)[0].sequence, applyOlderPage);
  }

  async function loadNewer() {
    const { olderWindow } = store.getState();
    if (olderWindow) await loadAdjacentPage(olderWindow.at(-1).sequence + PAGE_SIZE + 1, applyNewerPage);
  }

  /** Brings the message of `sequence` into the window, and resolves with it unless loading fails. */
  async function loadMessage(sequence) {
    const findMessage = () =>
      selectMessages(store.getState()).find((message) => message.sequence === sequence);
    if (!findMessage()) {
      // A catch-up that resets the window would otherwise discard the page.
      await lastCatchUp;
      await loadPage(sequence + PAGE_SIZE / 2, applyTargetPage);
    }
    return findMessage();
  }

  /** Records that `message` has been on screen, which reads it and all before it. */
  function markShown(message) {
    if (message.sequence <= newestShownMessage?.sequence) return;
    newestShownMessage = message;
    sendReceipt();
  }

  function showLatest() {
    store.setState(shrinkToLatest);
  }

  return { store, catchUp, handleEvent, loadOlder, loadNewer, loadMessage, markShown, showLatest };
}
