import { AppDialog } from './AppDialog';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';

/** Chooses one of `options` (`{ value, label }`) in a dialog, where there are too many for ChoiceChips. */
export function SelectField({ label, hint, error, options, value, onChange }) {
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function renderDialog({ selectValue, close }) {
    return (
      <AppDialog title={label} isList onClose={close}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </AppDialog>
    );
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      text={selectedLabel}
      onChange={onChange}
      renderDialog={renderDialog}
    />
  );
}
