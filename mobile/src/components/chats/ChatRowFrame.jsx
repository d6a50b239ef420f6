import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SOURCE_ICONS } from '../../chats/sourceIcons';
import { useDayLabel } from '../../chats/useDayLabel';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { NameAvatar } from '../ui/NameAvatar';
import { Touchable } from '../ui/Touchable';

/** A row with the avatar and title of `chat` and the time `instant`. `children` form its second line. */
export function ChatRowFrame({ chat, instant, isSelected, children, ...props }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const timeLabel = useDayLabel(instant, { isCompact: true });
  const icon = chat.kind === 'group' ? SOURCE_ICONS[chat.sourceType] : undefined;
  return (
    <Touchable style={[styles.row, isSelected && { backgroundColor: tones.primary.tint }]} {...props}>
      <NameAvatar name={chat.title} avatarUrl={chat.avatarUrl} icon={icon} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="titleMedium" numberOfLines={1} style={styles.title}>
            {chat.title}
          </AppText>
          {chat.sourceType !== 'none' && (
            <AppText variant="labelSmall" tone="secondary" style={styles.source}>
              {t(`chats.sources.${chat.sourceType}`)}
            </AppText>
          )}
          <AppText variant="bodySmall" tone="neutral" style={styles.time}>
            {timeLabel}
          </AppText>
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 10 },
  lines: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  source: { flexShrink: 0 },
  time: { flexShrink: 0, marginLeft: 'auto' },
});
