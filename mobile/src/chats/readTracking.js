import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDeviceStore } from '../device/deviceStore';
import { updateUnreadRange } from './unreadRange';

function useIsOnScreen() {
  const isForeground = useDeviceStore((state) => state.isForeground);
  return useIsFocused() && isForeground;
}

/** Reads the others' messages up to the row of `newestVisibleKey`, while the user can see the conversation. */
export function useReadTracking(conversation, rows, newestVisibleKey) {
  const isOnScreen = useIsOnScreen();
  const visibleIndex = rows.findIndex(({ key }) => key === newestVisibleKey);
  const shownMessage =
    visibleIndex < 0 ? undefined : rows.slice(visibleIndex).find(({ isOwn }) => !isOwn)?.message;

  useEffect(() => {
    if (isOnScreen && shownMessage) conversation.markShown(shownMessage);
  }, [conversation, isOnScreen, shownMessage]);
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
