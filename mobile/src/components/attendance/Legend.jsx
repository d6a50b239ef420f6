import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

/** Explains `entries` (`{ icon, label }` with a `tone` or a `color`) to the eye. Screen readers get the labels on the cells themselves. */
export function Legend({ entries }) {
  return (
    <Row aria-hidden style={styles.legend}>
      {entries.map(({ icon, tone, color, label }) => (
        <View key={label} style={styles.entry}>
          <Icon name={icon} tone={tone} color={color} size={14} />
          <AppText variant="bodySmall" tone="neutral">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
