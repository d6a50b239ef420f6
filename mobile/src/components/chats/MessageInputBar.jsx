import { getAttachmentKind } from '@daybench/rules/chats/attachmentKind';
import { MAX_MESSAGE_LENGTH } from '@daybench/rules/chats/messageSchemas';
import { summarizeMessage } from '@daybench/rules/chats/messageSummary';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { saveDraft, useDraft } from '../../chats/draftStore';
import { completeMention, findMentionQuery, listMentionIds } from '../../chats/messageText';
import { useSendMessage } from '../../chats/useSendMessage';
import { requestMicrophone } from '../../chats/useVoiceCapture';
import { SIZES, SPACING } from '../../theme/tokens';
import { IconAction } from '../ui/IconAction';
import { Notice } from '../ui/Notice';
import { AttachButton } from './AttachButton';
import { MentionChoices } from './MentionChoices';
import { MessageQuote } from './MessageQuote';
import { MessageTextInput } from './MessageTextInput';
import { VoiceCaptureBar } from './VoiceCaptureBar';

// A browser would move the focus to the pressed button, which closes a phone's keyboard.
const keepInputFocus = (event) => event.preventDefault();

export function MessageInputBar({ chat, repliedMessage, onClearReply, onSent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sendMessage = useSendMessage();
  const inputRef = useRef(null);
  const [isRecording, setIsRecording] = useState(false);
  const draft = useDraft(chat.id);
  const body = draft.trim();
  const isTooLong = [...body].length > MAX_MESSAGE_LENGTH;
  const mentionQuery = chat.kind === 'group' ? findMentionQuery(draft) : undefined;

  useEffect(() => {
    if (repliedMessage) inputRef.current?.focus();
  }, [repliedMessage]);

  function sendContent(content) {
    sendMessage(chat.id, { ...content, replyTo: repliedMessage && summarizeMessage(repliedMessage) });
    onClearReply();
    onSent();
  }

  function replaceDraft(text) {
    saveDraft(chat.id, text);
    inputRef.current.focus();
  }

  function sendText() {
    if (!body || isTooLong) return;
    sendContent({ body, mentionIds: listMentionIds(body, chat.members) });
    replaceDraft('');
  }

  function sendFile(localFile) {
    sendContent({ localFile, attachment: { kind: getAttachmentKind(localFile), name: localFile.name } });
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.page, borderColor: colors.border }]}>
      {mentionQuery !== undefined && (
        <MentionChoices
          members={chat.members}
          query={mentionQuery}
          onChoose={({ name }) => replaceDraft(completeMention(draft, name))}
        />
      )}
      {repliedMessage && (
        <View style={styles.row}>
          <MessageQuote message={repliedMessage} style={styles.quote} />
          <IconAction icon="close" label={t('chats.cancelReply')} onPress={onClearReply} />
        </View>
      )}
      {isTooLong && (
        <Notice tone="error" message={t('validation.maxLength', { limit: MAX_MESSAGE_LENGTH })} />
      )}
      {isRecording ? (
        <VoiceCaptureBar onSend={sendFile} onClose={() => setIsRecording(false)} />
      ) : (
        <View style={styles.row}>
          <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.strongBorder }]}>
            <AttachButton onPick={sendFile} />
            <MessageTextInput
              ref={inputRef}
              value={draft}
              onChange={(text) => saveDraft(chat.id, text)}
              onSubmit={sendText}
            />
          </View>
          <IconAction
            isFilled
            icon={body ? 'send' : 'microphone-outline'}
            label={t(body ? 'chats.send' : 'chats.record')}
            disabled={isTooLong}
            onMouseDown={keepInputFocus}
            onPress={body ? sendText : async () => setIsRecording(await requestMicrophone())}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.sm, gap: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  quote: { flex: 1, marginLeft: SPACING.md },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
