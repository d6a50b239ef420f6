import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/** A ListRow that is a radio button, or a checkbox with `role="checkbox"`. */
export function OptionRow({ role = 'radio', isChecked, ...props }) {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={icon} size={24} tone={isChecked ? 'primary' : 'neutral'} />}
      {...props}
    />
  );
}
