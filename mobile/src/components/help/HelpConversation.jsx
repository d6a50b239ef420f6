import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KeyboardAvoidingView } from '../../device/keyboardViews';
import { useHelpChatActions } from '../../help/useHelpChatActions';
import { SPACING } from '../../theme/tokens';
import { SubmitError } from '../ui/SubmitError';
import { HelpChatButtons } from './HelpChatButtons';
import { HelpInputBar } from './HelpInputBar';
import { HelpMessageList } from './HelpMessageList';

const UNSTARTED_CHAT = { status: 'bot', viewerSide: 'user', messages: [] };

/** `onChange(chat)` receives the conversation after each action. `onRestart` adds a button to an ended one. */
export function HelpConversation({ chat = UNSTARTED_CHAT, onChange, onRestart }) {
  const { colors } = useTheme();
  const actions = useHelpChatActions(chat, onChange);
  const isOpen = chat.status !== 'ended';
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <HelpMessageList chat={chat} actions={actions} />
      {Boolean(isOpen || chat.ticketId || onRestart) && (
        <View style={[styles.footer, { backgroundColor: colors.bar, borderColor: colors.border }]}>
          <SubmitError submission={actions.submission} />
          <HelpChatButtons chat={chat} actions={actions} onRestart={onRestart} />
          {isOpen && <HelpInputBar actions={actions} />}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { padding: SPACING.sm, gap: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
});
