import { LOCALES } from '@daybench/rules/locales';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { usePreferenceStore } from '../../session/preferenceStore';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

export function LanguageLinks() {
  const { t, i18n } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('me.language')} style={styles.row}>
      {LOCALES.map((locale) => {
        const isCurrent = locale === i18n.language;
        return (
          <Touchable
            key={locale}
            role="radio"
            aria-checked={isCurrent}
            onPress={() => usePreferenceStore.setState({ locale })}
            style={styles.link}
          >
            <AppText
              variant={isCurrent ? 'labelLarge' : 'bodyMedium'}
              tone={isCurrent ? 'primary' : 'neutral'}
            >
              {LANGUAGE_NAMES[locale]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  link: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
