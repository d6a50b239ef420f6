import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

/** `warning` is an optional line about the urgent part of `count`. */
export function CountCard({ icon, tone, count, label, warning, onPress }) {
  return (
    <Panel isList style={styles.panel}>
      <Touchable
        aria-label={[`${label}: ${count}`, warning].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.header}>
          <AppText variant="headlineSmall">{count}</AppText>
          <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} size={32} />
        </View>
        <AppText tone="neutral">{label}</AppText>
        {Boolean(warning) && (
          <AppText variant="labelMedium" tone="error">
            {warning}
          </AppText>
        )}
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  card: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: 12, gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
