import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function UnreadSeparator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AppText
      variant="labelMedium"
      tone="primary"
      style={[styles.line, { backgroundColor: colors.mutedPanel }]}
    >
      {t('chats.newMessages')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'center', paddingVertical: SPACING.xs, marginVertical: SPACING.sm },
});
