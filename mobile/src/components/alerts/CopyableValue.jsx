import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { showSuccessToast } from '../../feedback/toasts';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

export function CopyableValue({ value, copyLabel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  async function copyValue() {
    if (await setStringAsync(value)) showSuccessToast(t('common.copied'));
  }

  return (
    <View style={[styles.box, { backgroundColor: colors.mutedPanel, borderColor: colors.border }]}>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
      <IconAction icon="content-copy" tone="primary" label={copyLabel} onPress={copyValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  value: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
