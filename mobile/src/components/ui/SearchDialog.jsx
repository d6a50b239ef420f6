import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../data/useDebouncedValue';
import { SPACING } from '../../theme/tokens';
import { AppDialog } from './AppDialog';
import { SearchField } from './SearchField';

/** A dialog with a search field above `children(query)`. */
export function SearchDialog({ title, autoFocus, onClose, children }) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  return (
    <AppDialog isTall title={title} onClose={onClose}>
      <SearchField autoFocus={autoFocus} value={searchText} onChange={setSearchText} style={styles.field} />
      {children(query)}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.md },
});
