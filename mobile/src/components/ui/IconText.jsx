import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A short secondary fact after its icon. */
export function IconText({ icon, text, tone = 'neutral' }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
