import { getZonedDate } from '@daybench/rules/time';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { getNow } from '../../session/serverClock';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function HelpBubble({ isOwn, senderName, sentAt, children }) {
  const { colors } = useTheme();
  const { formatInstant, viewerTimeZone } = useFormatter();
  const isToday = (instant) =>
    getZonedDate(instant, viewerTimeZone) === getZonedDate(getNow(), viewerTimeZone);
  return (
    <View
      style={[
        styles.bubble,
        isOwn && styles.own,
        { backgroundColor: isOwn ? colors.ownBubble : colors.otherBubble },
      ]}
    >
      {Boolean(senderName) && (
        <AppText variant="labelMedium" tone={isOwn ? 'neutral' : 'secondary'}>
          {senderName}
        </AppText>
      )}
      <View style={styles.content}>{children}</View>
      {sentAt && (
        <AppText variant="bodySmall" tone="neutral" style={styles.time}>
          {formatInstant(sentAt, isToday(sentAt) ? 'time' : 'dateTime')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '86%',
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    gap: 2,
    borderRadius: RADIUS.bubble,
  },
  own: { alignSelf: 'flex-end' },
  content: { gap: SPACING.sm },
  time: { alignSelf: 'flex-end' },
});
