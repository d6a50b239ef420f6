import { getAttachmentKind } from '@daybench/rules/chats/attachmentKind';
import { summarizeMessage } from '@daybench/rules/chats/messageSummary';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSendMessage } from '../../chats/useSendMessage';
import { requestMicrophone } from '../../chats/useVoiceCapture';
import { SPACING } from '../../theme/tokens';
import { IconAction } from '../ui/IconAction';
import { AttachButton } from './AttachButton';
import { DraftEditor } from './DraftEditor';
import { MessageQuote } from './MessageQuote';
import { VoiceCaptureBar } from './VoiceCaptureBar';

export function MessageInputBar({ chat, repliedMessage, onClearReply, onSent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sendMessage = useSendMessage();
  const inputRef = useRef(null);
  const [isRecording, setIsRecording] = useState(false);

  useEffect(() => {
    if (repliedMessage) inputRef.current?.focus();
  }, [repliedMessage]);

  function sendContent(content) {
    sendMessage(chat.id, { ...content, replyTo: repliedMessage && summarizeMessage(repliedMessage) });
    onClearReply();
    onSent();
  }

  function sendFile(localFile) {
    sendContent({ localFile, attachment: { kind: getAttachmentKind(localFile), name: localFile.name } });
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.page, borderColor: colors.border }]}>
      {repliedMessage && (
        <View style={styles.row}>
          <MessageQuote message={repliedMessage} style={styles.quote} />
          <IconAction icon="close" label={t('chats.cancelReply')} onPress={onClearReply} />
        </View>
      )}
      {isRecording ? (
        <VoiceCaptureBar onSend={sendFile} onClose={() => setIsRecording(false)} />
      ) : (
        <DraftEditor
          inputRef={inputRef}
          chat={chat}
          attachButton={<AttachButton onPick={sendFile} />}
          onSend={sendContent}
          onRecord={async () => setIsRecording(await requestMicrophone())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.sm, gap: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  quote: { flex: 1, marginLeft: SPACING.md },
});
