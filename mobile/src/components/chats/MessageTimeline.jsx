import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';
import { useConversationContext } from '../../chats/conversationContext';
import { hasOlderMessages, selectMessages } from '../../chats/sync/conversationState';
import { buildTimelineRows, getRowKey } from '../../chats/timelineRows';
import { useMessenger } from '../../chats/useMessenger';
import { useReadTracking, useUnreadRange } from '../../chats/readTracking';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { JumpButton } from './JumpButton';
import { MessageRow } from './MessageRow';
import { MessageScroller } from './MessageScroller';

const HIGHLIGHT_DURATION_MS = 2500;
// Fewer unread messages than this usually fit on the screen.
const MIN_UNREAD_COUNT_FOR_JUMP = 8;

export function MessageTimeline({ ref, chat, jumpTarget }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const userId = useCurrentUser().id;
  const { conversation, jumpToMessage } = useConversationContext();
  const state = useStore(conversation.store);
  const { entries } = useStore(useMessenger().queue.store);
  const scrollerRef = useRef(null);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const [highlight, setHighlight] = useState(null);
  const unread = useUnreadRange(conversation, userId);
  const messages = selectMessages(state);
  const hasNewer = state.olderWindow !== null;
  const rows = useMemo(
    () => buildTimelineRows({ chat, messages, queuedEntries: hasNewer ? [] : entries, userId, unread }),
    [chat, messages, hasNewer, entries, userId, unread],
  );
  const recordVisibleMessage = useReadTracking(conversation);

  function showLatest() {
    if (hasNewer) conversation.showLatest();
    scrollerRef.current?.scrollToLatest();
  }

  useImperativeHandle(ref, () => ({ showLatest }));

  useEffect(() => {
    if (!jumpTarget) return;
    conversation
      .loadMessage(jumpTarget.sequence)
      .then((message) => message && setHighlight({ key: getRowKey(message) }));
  }, [conversation, jumpTarget]);

  useEffect(() => {
    if (!highlight) return undefined;
    scrollerRef.current?.scrollToRow(highlight.key);
    const timer = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlight]);

  function recordNewestVisible(index) {
    setIsAtBottom(index === 0);
    const incomingRow = rows.slice(index).find(({ isOwn }) => !isOwn);
    if (incomingRow) recordVisibleMessage(incomingRow.message);
  }

  return (
    <View style={[styles.timeline, { backgroundColor: colors.conversation }]}>
      {rows.length === 0 ? (
        <EmptyState icon="hand-wave-outline" message={t('chats.emptyConversation')} style={styles.empty} />
      ) : (
        <MessageScroller
          ref={scrollerRef}
          rows={rows}
          renderRow={({ key, ...row }) => <MessageRow {...row} isHighlighted={key === highlight?.key} />}
          onReachOlder={hasOlderMessages(state) && !state.error ? conversation.loadOlder : undefined}
          onReachNewer={hasNewer && !state.error ? conversation.loadNewer : undefined}
          onNewestVisibleRow={recordNewestVisible}
        />
      )}
      {unread?.count >= MIN_UNREAD_COUNT_FOR_JUMP && !jumpTarget && (
        <JumpButton
          icon="chevron-double-up"
          label={t('chats.newMessageCount', { count: unread.count })}
          onPress={() => jumpToMessage(unread.firstSequence)}
          style={styles.topButton}
        />
      )}
      {(hasNewer || !isAtBottom) && (
        <JumpButton
          icon="chevron-double-down"
          label={t('chats.latest')}
          onPress={showLatest}
          style={styles.bottomButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, justifyContent: 'center' },
  empty: { alignSelf: 'center', margin: SPACING.lg },
  topButton: { top: SPACING.sm },
  bottomButton: { bottom: SPACING.sm },
});
