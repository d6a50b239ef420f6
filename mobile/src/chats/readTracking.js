import { useEffect, useState } from 'react';
import { useIsOnScreen } from '../navigation/useIsOnScreen';
import { updateUnreadRange } from './unreadRange';

/** Returns `recordVisibleMessage(message)`. The newest such message is read once the user can see the screen. */
export function useReadTracking(conversation) {
  const isOnScreen = useIsOnScreen();
  const [newestMessage, setNewestMessage] = useState(null);

  useEffect(() => {
    if (isOnScreen && newestMessage) conversation.markShown(newestMessage);
  }, [conversation, isOnScreen, newestMessage]);

  return function recordVisibleMessage(message) {
    if (message.sequence > (newestMessage?.sequence ?? 0)) setNewestMessage(message);
  };
}

/** The messages that arrived while the user was away. It outlasts their being read, so that their line stays. */
export function useUnreadRange({ store }, userId) {
  const isOnScreen = useIsOnScreen();
  const [range, setRange] = useState(() => updateUnreadRange(null, store.getState(), userId));

  useEffect(() => {
    function recordMissedMessages(state, previous) {
      const hasNewMessages = state.chat?.lastSequence > previous.chat?.lastSequence;
      const isCatchUp = state.cursor !== previous.cursor;
      if (hasNewMessages && (isCatchUp || !isOnScreen))
        setRange((current) => updateUnreadRange(current, state, userId));
    }
    return store.subscribe(recordMissedMessages);
  }, [store, userId, isOnScreen]);

  return range;
}
