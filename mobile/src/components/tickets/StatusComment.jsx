import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const STATUS_EVENTS = ['quoted', 'paid', 'started', 'finished', 'disputed', 'reworkOrdered'];

/** The comment given with the latest change of status, such as what a quote covers or why it is disputed. */
export function StatusComment({ log }) {
  const { colors } = useTheme();
  const entry = log.findLast(({ event }) => STATUS_EVENTS.includes(event));
  if (!entry?.comment) return null;
  return (
    <View style={[styles.comment, { backgroundColor: colors.mutedPanel }]}>
      <AppText variant="labelMedium" tone="neutral">
        {entry.actor}
      </AppText>
      <AppText selectable>{entry.comment}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { gap: 2, padding: 12, borderRadius: RADIUS.control },
});
