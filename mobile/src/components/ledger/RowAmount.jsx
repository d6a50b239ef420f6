import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';

/** A formatted amount at the end of a ListRow. */
export function RowAmount({ amount, tone, caption }) {
  return (
    <View style={styles.column}>
      <AppText variant="titleMedium" tone={tone}>
        {amount}
      </AppText>
      <AppText variant="bodySmall" tone="neutral">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
