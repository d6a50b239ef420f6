import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `entries` are `{ key, icon, tone, title, caption, text, content }`: `text` is quoted, `content` is a node. */
export function Timeline({ entries }) {
  const { colors, tones } = useTheme();
  return (
    <View role="list">
      {entries.map(({ key, icon, tone = 'neutral', title, caption, text, content }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={key} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.marker, { backgroundColor: tones[tone].tint }]}>
                <Icon name={icon} tone={tone} size={18} />
              </View>
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <View style={[styles.body, !isLast && styles.spacedBody]}>
              <AppText variant="titleSmall">{title}</AppText>
              {Boolean(caption) && <AppText tone="neutral">{caption}</AppText>}
              {Boolean(text) && (
                <AppText selectable style={[styles.text, { backgroundColor: colors.mutedPanel }]}>
                  {text}
                </AppText>
              )}
              {content}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  marker: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, marginVertical: SPACING.xs },
  body: { flex: 1, gap: 2, paddingTop: 6 },
  spacedBody: { paddingBottom: SPACING.md },
  text: { marginTop: SPACING.xs, padding: SPACING.sm, borderRadius: RADIUS.control },
});
