import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xl },
});
