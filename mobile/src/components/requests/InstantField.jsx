import { getZonedDate, getZonedInstant, getZonedTime, toIso } from '@daybench/rules/time';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { DateField } from '../ui/DateField';
import { FieldFrame } from '../ui/FieldFrame';
import { Row } from '../ui/Row';
import { TimeField } from '../ui/TimeField';

/** `value` is an ISO instant, edited as a date and a time in `timeZone`. */
export function InstantField({ dateLabel, timeLabel, timeZone, error, value, onChange }) {
  const { formatZoneSuffix } = useFormatter();
  const date = getZonedDate(value, timeZone);
  const time = getZonedTime(value, timeZone);
  const changeInstant = (newDate, newTime) => onChange(toIso(getZonedInstant(newDate, newTime, timeZone)));
  return (
    <FieldFrame error={error}>
      <Row style={styles.row}>
        <View style={styles.date}>
          <DateField label={dateLabel} value={date} onChange={(newDate) => changeInstant(newDate, time)} />
        </View>
        <View style={styles.time}>
          <TimeField
            label={timeLabel + formatZoneSuffix(value, timeZone)}
            value={time}
            onChange={(newTime) => changeInstant(date, newTime)}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  date: { flexGrow: 3, flexBasis: 200 },
  time: { flexGrow: 1, flexBasis: 110 },
});
