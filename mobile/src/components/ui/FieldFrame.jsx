import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { useInvalidFieldRef } from './invalidFields';

/** Puts a label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }) {
  const fieldRef = useInvalidFieldRef(Boolean(error));
  return (
    <View ref={fieldRef}>
      {Boolean(label) && (
        <AppText variant="labelLarge" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
});
