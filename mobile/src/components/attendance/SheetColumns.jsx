import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** The column layout that the sheet table's header and rows share: `name`, then one equal column for each child. */
export function SheetColumns({ name, children, style, ...props }) {
  return (
    <View style={[styles.row, style]} {...props}>
      <View style={styles.nameColumn}>{name}</View>
      {Children.map(children, (child) => (
        <View style={styles.figureColumn}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  nameColumn: { flex: 3 },
  figureColumn: { flex: 1 },
});
