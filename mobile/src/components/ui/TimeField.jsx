import { useTranslation } from 'react-i18next';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { SystemPicker } from './SystemPicker';

/** `value` is 'HH:mm'. */
export function TimeField({ label, hint, error, value, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SystemPicker mode="time" label={label} valueText={value} value={value} onChange={onChange}>
        <FieldBox
          text={value}
          placeholder={t('common.choose')}
          icon="clock-outline"
          hasError={Boolean(error)}
        />
      </SystemPicker>
    </FieldFrame>
  );
}
