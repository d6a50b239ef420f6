import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { deleteMessage, setReaction } from '../../api/messageApi';
import { ConversationContext } from '../../chats/conversationContext';
import { useSubmit } from '../../data/useSubmit';
import { KeyboardAvoidingView } from '../../device/keyboardViews';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../ui/Notice';
import { SubmitError } from '../ui/SubmitError';
import { EditMessageDialog } from './EditMessageDialog';
import { ForwardDialog } from './ForwardDialog';
import { MessageInputBar } from './MessageInputBar';
import { MessageMenu } from './MessageMenu';
import { MessageTimeline } from './MessageTimeline';
import { ReadersDialog } from './ReadersDialog';
import { SourceLink } from './SourceLink';
import { UnsentMessageMenu } from './UnsentMessageMenu';

const DIALOGS = {
  menu: MessageMenu,
  unsentMenu: UnsentMessageMenu,
  edit: EditMessageDialog,
  forward: ForwardDialog,
  readers: ReadersDialog,
};

export function ConversationBody({ conversation, chat, jumpTarget, onJump }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const timelineRef = useRef(null);
  const [dialog, setDialog] = useState(null);
  const [repliedMessage, setRepliedMessage] = useState(null);
  const deletion = useSubmit(deleteMessage, { getTarget: (messageId) => messageId });
  const reaction = useSubmit(setReaction, { getTarget: ({ messageId, emoji }) => messageId + emoji });
  const submitReactionRef = useRef(null);

  useEffect(() => {
    submitReactionRef.current = reaction.submit;
  });

  const context = useMemo(
    () => ({
      conversation,
      jumpToMessage: (sequence) => onJump({ sequence }),
      openDialog(name, message) {
        Keyboard.dismiss();
        setDialog({ Component: DIALOGS[name], message });
      },
      toggleReaction({ id, reactions }, emoji) {
        submitReactionRef.current({ messageId: id, emoji, isSet: !reactions?.[emoji]?.includes(userId) });
      },
    }),
    [conversation, onJump, userId],
  );

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.body}>
      {chat.sourceType !== 'none' && <SourceLink chat={chat} />}
      <ConversationContext value={context}>
        <MessageTimeline ref={timelineRef} chat={chat} jumpTarget={jumpTarget} />
      </ConversationContext>
      <SubmitError submission={deletion} style={styles.notice} />
      <SubmitError submission={reaction} style={styles.notice} />
      {chat.canSend ? (
        <MessageInputBar
          chat={chat}
          repliedMessage={repliedMessage}
          onClearReply={() => setRepliedMessage(null)}
          onSent={() => timelineRef.current?.showLatest()}
        />
      ) : (
        <Notice message={t('chats.closed')} style={styles.notice} />
      )}
      {dialog && (
        <dialog.Component
          chat={chat}
          message={dialog.message}
          onOpenDialog={(name) => context.openDialog(name, dialog.message)}
          onReact={(emoji) => context.toggleReaction(dialog.message, emoji)}
          onReply={() => setRepliedMessage(dialog.message)}
          onDelete={() => deletion.submit(dialog.message.id)}
          onClose={() => setDialog(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  notice: { margin: SPACING.sm },
});
