import { PickerField } from '../ui/PickerField';
import { SearchDialog } from '../ui/SearchDialog';
import { RegionalOptionList } from './RegionalOptionList';

/** Chooses a time zone or a currency, as `kind` says. */
export function RegionalOptionField({ kind, label, hint, error, value, onChange }) {
  function renderDialog({ selectValue, close }) {
    return (
      <SearchDialog autoFocus title={label} onClose={close}>
        {(query) => (
          <RegionalOptionList kind={kind} query={query} selectedId={value} onSelect={selectValue} />
        )}
      </SearchDialog>
    );
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      text={value}
      onChange={onChange}
      renderDialog={renderDialog}
    />
  );
}
