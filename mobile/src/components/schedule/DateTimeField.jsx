import { getZonedDate, getZonedInstant, getZonedTime, toIso } from '@daybench/rules/time';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../theme/tokens';
import { DateField } from '../ui/DateField';
import { FieldFrame } from '../ui/FieldFrame';
import { TimeField } from '../ui/TimeField';

/** `value` is an ISO instant, shown in the viewer's time zone, or null. A first date gets `defaultTime`. */
export function DateTimeField({ label, timeLabel, error, value, onChange, isClearable, defaultTime }) {
  const { viewerTimeZone } = useFormatter();
  const date = value && getZonedDate(value, viewerTimeZone);
  const time = value ? getZonedTime(value, viewerTimeZone) : defaultTime;

  function emitChange(nextDate, nextTime) {
    onChange(nextDate && toIso(getZonedInstant(nextDate, nextTime, viewerTimeZone)));
  }

  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField
            label={label}
            isClearable={isClearable}
            value={date}
            onChange={(nextDate) => emitChange(nextDate, time)}
          />
        </View>
        {Boolean(value) && (
          <View style={styles.time}>
            <TimeField label={timeLabel} value={time} onChange={(nextTime) => emitChange(date, nextTime)} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
  date: { flexGrow: 3, flexBasis: 196 },
  time: { flexGrow: 1, flexBasis: 112 },
});
