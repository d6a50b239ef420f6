import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldBox } from '../ui/FieldBox';
import { FieldFrame } from '../ui/FieldFrame';
import { Touchable } from '../ui/Touchable';
import { PeoplePicker } from './PeoplePicker';

/** `value` is one `{ userId, name }`, or null. */
export function PersonField({ label, hint, error, value, onChange, ...pickerProps }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={value ? `${label}, ${value.name}` : label} onPress={() => setIsPicking(true)}>
        <FieldBox
          text={value?.name}
          placeholder={t('common.choose')}
          icon="account-outline"
          hasError={Boolean(error)}
        />
      </Touchable>
      {isPicking && (
        <PeoplePicker
          title={label}
          maxCount={1}
          initialPeople={value ? [value] : []}
          onConfirm={([person]) => onChange(person)}
          onClose={() => setIsPicking(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}
