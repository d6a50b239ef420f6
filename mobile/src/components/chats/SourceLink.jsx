import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SOURCE_ICONS } from '../../chats/sourceIcons';
import { openRecord } from '../../navigation/navigationActions';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Leads back to the request, event, team or ticket that the chat was started from. */
export function SourceLink({ chat }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="link"
      onPress={() => openRecord({ path: chat.sourcePath, enterpriseId: chat.enterpriseId })}
      style={[styles.link, { backgroundColor: colors.card }]}
    >
      <Icon name={SOURCE_ICONS[chat.sourceType]} tone="primary" />
      <AppText variant="labelLarge" tone="primary" style={styles.label}>
        {t(`chats.openSource.${chat.sourceType}`)}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
