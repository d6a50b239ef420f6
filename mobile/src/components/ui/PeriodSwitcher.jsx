import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/** The name of a day, month or year between two arrows, which call `onStep` with -1 or 1. */
export function PeriodSwitcher({ title, previousLabel, nextLabel, onStep, style }) {
  return (
    <View style={[styles.row, style]}>
      <IconAction icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <AppText variant="titleMedium" aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      <IconAction icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
