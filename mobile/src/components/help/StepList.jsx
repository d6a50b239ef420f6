import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';

export function StepList({ steps }) {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <CountBadge count={index + 1} tone="primary" style={styles.number} />
          <AppText selectable style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  number: { marginTop: 1 },
  text: { flexShrink: 1 },
});
