import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { IconAction } from './IconAction';
import { SystemPicker } from './SystemPicker';

/** `value` is 'YYYY-MM-DD', or null when an optional (`isClearable`) date is not set. */
export function DateField({ label, hint, error, value, onChange, isClearable, dateStyle = 'fullDate' }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const text = value ? formatDate(value, dateStyle) : '';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <SystemPicker mode="date" label={label} valueText={text} value={value} onChange={onChange}>
            <FieldBox
              text={text}
              placeholder={t('common.choose')}
              icon="calendar-blank-outline"
              hasError={Boolean(error)}
            />
          </SystemPicker>
        </View>
        {isClearable && Boolean(value) && (
          <IconAction icon="close" label={t('common.clear')} onPress={() => onChange(null)} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flexGrow: 1, flexShrink: 1 },
});
