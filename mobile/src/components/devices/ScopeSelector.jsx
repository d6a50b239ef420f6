import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { SelectField } from '../ui/SelectField';

/** Chooses the enterprise of a useMonitoringScope, where there is more than one. */
export function ScopeSelector({ scope }) {
  const { t } = useTranslation();
  if (scope.enterprises.length === 1) return null;
  return (
    <View style={styles.selector}>
      <SelectField
        label={t('devices.enterprise')}
        options={scope.enterprises.map(({ id, name }) => ({ value: id, label: name }))}
        value={scope.enterpriseId}
        onChange={scope.selectEnterprise}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
