import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { copyText } from '../../device/copyText';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

export function CopyableValue({ value, copyLabel }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.box, { backgroundColor: colors.mutedPanel, borderColor: colors.border }]}>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
      <IconAction icon="content-copy" tone="primary" label={copyLabel} onPress={() => copyText(value)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  value: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
