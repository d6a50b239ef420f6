import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A labelled value on a detail screen. `children` replace the text `value`. */
export function DetailItem({ label, value, children }) {
  return (
    <View style={styles.item}>
      <AppText variant="bodySmall" tone="neutral">
        {label}
      </AppText>
      {children ?? (
        <AppText variant="bodyLarge" selectable>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2 },
});
