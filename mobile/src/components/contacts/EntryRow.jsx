import { StyleSheet } from 'react-native';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { StatusTag } from '../ui/StatusTag';

const GROUP_TILES = {
  department: { icon: 'sitemap-outline' },
  team: { icon: 'account-group-outline', tone: 'secondary' },
};

/** `chip` holds the props of a StatusTag. Other props are ListRow's. */
export function EntryRow({ entry, chip, selectedId, onOpen, ...rowProps }) {
  const tile = GROUP_TILES[entry.kind];
  return (
    <ListRow
      title={entry.name}
      subtitle={entry.detail}
      leading={tile ? <IconTile {...tile} /> : <NameAvatar name={entry.name} avatarUrl={entry.avatarUrl} />}
      trailing={chip ? <StatusTag {...chip} style={styles.chip} /> : undefined}
      isSelected={entry.id === selectedId}
      onPress={() => onOpen(entry)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
