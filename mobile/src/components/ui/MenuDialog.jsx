import { AppDialog } from './AppDialog';
import { ListRow } from './ListRow';

/** A dialog of `items` (`{ label, icon, isDestructive, onPress }`) under `header`. Falsy items are skipped. */
export function MenuDialog({ title, header, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <AppDialog title={title} isList onClose={onClose}>
      {header}
      {items.filter(Boolean).map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          icon={item.icon}
          tone={item.isDestructive ? 'error' : undefined}
          trailing={null}
          onPress={() => selectItem(item)}
        />
      ))}
    </AppDialog>
  );
}
