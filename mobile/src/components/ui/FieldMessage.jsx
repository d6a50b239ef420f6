import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <AppText variant="bodySmall" tone={error ? 'error' : 'neutral'} aria-live="polite" style={styles.message}>
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.xs },
});
