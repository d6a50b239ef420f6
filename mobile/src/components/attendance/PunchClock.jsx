import { getZonedDate, SECOND_MS } from '@daybench/rules/time';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../session/serverClock';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function PunchClock({ timeZone }) {
  const { formatDate, formatInstant } = useFormatter();
  const now = useNow(SECOND_MS);
  return (
    <View style={styles.clock}>
      <AppText variant="displaySmall">{formatInstant(now, 'time', timeZone)}</AppText>
      <AppText tone="neutral">{formatDate(getZonedDate(now, timeZone), 'longDate')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', paddingVertical: SPACING.md },
});
