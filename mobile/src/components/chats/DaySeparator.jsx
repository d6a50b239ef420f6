import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDayLabel } from '../../chats/useDayLabel';
import { SPACING } from '../../theme/tokens';
import { StatusTag } from '../ui/StatusTag';

export function DaySeparator({ instant }) {
  const { colors } = useTheme();
  return (
    <StatusTag label={useDayLabel(instant)} style={[styles.chip, { backgroundColor: colors.mutedPanel }]} />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center', marginVertical: SPACING.sm },
});
