import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';
import { BotGreeting } from './BotGreeting';
import { HelpMessage } from './HelpMessage';

/** Scrolls to the top of the latest message, not to its end, because the bot's steps can be taller than the screen. */
export function HelpMessageList({ chat, actions }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const latestOffsetRef = useRef(0);
  const latestMessage = chat.messages.at(-1);

  function scrollToLatest() {
    scrollRef.current?.scrollTo({
      y: Math.max(0, latestOffsetRef.current - SIZES.touchTarget),
      animated: false,
    });
  }

  function recordLatestOffset(event) {
    latestOffsetRef.current = event.nativeEvent.layout.y;
    scrollToLatest();
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.conversation }}
    >
      <View role="log" aria-live="polite" style={styles.messages}>
        {chat.viewerSide === 'user' && (
          <BotGreeting onAsk={latestMessage ? undefined : actions.sendMessage} />
        )}
        {chat.messages.map((message) => (
          <View key={message.id} onLayout={message === latestMessage ? recordLatestOffset : undefined}>
            <HelpMessage
              message={message}
              viewerSide={chat.viewerSide}
              onChoose={chat.status === 'bot' ? actions.chooseArticle : undefined}
              onFeedback={message === latestMessage ? actions.giveFeedback : undefined}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  messages: { padding: SPACING.md, gap: SPACING.sm },
});
