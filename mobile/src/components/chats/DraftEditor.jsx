import { MAX_MESSAGE_LENGTH } from '@daybench/rules/chats/messageSchemas';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { completeMention, findMentionQuery, listMentionIds } from '../../chats/messageText';
import { saveDraft, useDraft } from '../../data/draftStore';
import { useFormatter } from '../../i18n/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZES, SPACING } from '../../theme/tokens';
import { IconAction } from '../ui/IconAction';
import { Notice } from '../ui/Notice';
import { MentionChoices } from './MentionChoices';
import { MessageTextInput } from './MessageTextInput';

const MemoizedIconAction = memo(IconAction);

// A browser would move the focus to the pressed button, which closes a phone's keyboard.
const keepInputFocus = (event) => event.preventDefault();

/** The only part of a conversation that renders for a key press. `onSend` takes `{ body, mentionIds }`. */
export function DraftEditor({ inputRef, chat, attachButton, onSend, onRecord }) {
  const { t } = useFormatter();
  const styles = useStyles();
  const draft = useDraft(chat.id);
  const body = draft.trim();
  const isTooLong = [...body].length > MAX_MESSAGE_LENGTH;
  const mentionQuery = chat.kind === 'group' ? findMentionQuery(draft) : undefined;

  function replaceDraft(text) {
    saveDraft(chat.id, text);
    inputRef.current.focus();
  }

  function sendText() {
    if (!body || isTooLong) return;
    onSend({ body, mentionIds: listMentionIds(body, chat.members) });
    replaceDraft('');
  }

  const sendTextRef = useRef(null);
  useLayoutEffect(() => {
    sendTextRef.current = sendText;
  });
  const sendLatestText = useCallback(() => sendTextRef.current(), []);

  return (
    <>
      {mentionQuery !== undefined && (
        <MentionChoices
          members={chat.members}
          query={mentionQuery}
          onChoose={({ name }) => replaceDraft(completeMention(draft, name))}
        />
      )}
      {isTooLong && (
        <Notice tone="error" message={t('validation.maxLength', { limit: MAX_MESSAGE_LENGTH })} />
      )}
      <View style={styles.row}>
        <View style={styles.pill}>
          {attachButton}
          <MessageTextInput
            ref={inputRef}
            value={draft}
            onChange={(text) => saveDraft(chat.id, text)}
            onSubmit={sendText}
          />
        </View>
        <MemoizedIconAction
          isFilled
          icon={body ? 'send' : 'microphone-outline'}
          label={t(body ? 'chats.send' : 'chats.record')}
          disabled={isTooLong}
          onMouseDown={keepInputFocus}
          onPress={body ? sendLatestText : onRecord}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    backgroundColor: colors.card,
    borderColor: colors.strongBorder,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
}));
