import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from './AppDialog';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { OptionRow } from './OptionRow';
import { Touchable } from './Touchable';

/** Chooses one of `options` (`{ value, label }`) in a dialog, where there are too many for ChoiceChips. */
export function SelectField({ label, hint, error, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={[label, selectedLabel].filter(Boolean).join(', ')}
        onPress={() => setIsOpen(true)}
      >
        <FieldBox
          text={selectedLabel}
          placeholder={t('common.choose')}
          icon="chevron-down"
          hasError={Boolean(error)}
        />
      </Touchable>
      {isOpen && (
        <AppDialog title={label} isList onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              title={option.label}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </AppDialog>
      )}
    </FieldFrame>
  );
}
