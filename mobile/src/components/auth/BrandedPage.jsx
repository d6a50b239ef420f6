import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Logo } from '../ui/Logo';
import { ScrollContent } from '../ui/ScrollContent';

export function BrandedPage({ children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView role="main" style={[styles.page, { backgroundColor: colors.page }]}>
      <ScrollContent>
        <View style={styles.column}>
          <View style={styles.brand}>
            <Logo size={72} />
            <AppText role="heading" variant="headlineSmall">
              Daybench
            </AppText>
            <AppText tone="neutral" style={styles.tagline}>
              {t('auth.tagline')}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.dialog, alignSelf: 'center', gap: SPACING.md },
  brand: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  tagline: { textAlign: 'center' },
});
