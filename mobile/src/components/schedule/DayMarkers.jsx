import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getEntryAppearance, getAgendaKey } from '../../schedule/entryAppearance';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

const MAX_DOT_COUNT = 3;

/** What a month cell shows under its number: `icon` for the kind of day, and a dot for each entry. */
export function DayMarkers({ icon, tone, entries }) {
  const { tones } = useTheme();
  return (
    <View style={styles.row}>
      {Boolean(icon) && <Icon name={icon} tone={tone} size={13} />}
      {entries.slice(-MAX_DOT_COUNT).map((entry) => (
        <View
          key={getAgendaKey(entry)}
          style={[styles.dot, { backgroundColor: tones[getEntryAppearance(entry).tone].color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
