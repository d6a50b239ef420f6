import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { Row } from '../ui/Row';

export function YearSwitcher({ year, onChange }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.switcher}>
      <IconAction
        icon="chevron-left"
        label={t('allowances.previousYear')}
        onPress={() => onChange(year - 1)}
      />
      <AppText variant="titleMedium" aria-live="polite">
        {year}
      </AppText>
      <IconAction icon="chevron-right" label={t('allowances.nextYear')} onPress={() => onChange(year + 1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { justifyContent: 'space-between' },
});
