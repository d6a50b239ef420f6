import { MAX_HELP_MESSAGE_LENGTH } from '@daybench/rules/help/helpSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';
import { MessageTextInput } from '../chats/MessageTextInput';
import { FieldFrame } from '../ui/FieldFrame';
import { IconAction } from '../ui/IconAction';

export function HelpInputBar({ actions: { draft, setDraft, sendDraft, submission } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTooLong = [...draft].length > MAX_HELP_MESSAGE_LENGTH;
  return (
    <FieldFrame error={isTooLong ? t('validation.maxLength', { limit: MAX_HELP_MESSAGE_LENGTH }) : undefined}>
      <View style={styles.row}>
        <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.strongBorder }]}>
          <MessageTextInput value={draft} onChange={setDraft} onSubmit={sendDraft} />
        </View>
        <IconAction
          isFilled
          icon="send"
          label={t('chats.send')}
          disabled={!draft.trim() || isTooLong || submission.isSubmitting}
          onPress={sendDraft}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  pill: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
