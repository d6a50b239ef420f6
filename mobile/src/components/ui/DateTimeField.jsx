import { getZonedDate, getZonedInstant, getZonedTime, toIso } from '@daybench/rules/time';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { getNow } from '../../session/serverClock';
import { scaleWithText } from '../../theme/fontScale';
import { SIZES, SPACING } from '../../theme/tokens';
import { DateField } from './DateField';
import { FieldFrame } from './FieldFrame';
import { TimeField } from './TimeField';

const DATE_WIDTH = 172;
const TIME_WIDTH = 112;

/** `value` is an ISO instant, or null. A first date gets `defaultTime`. `timeZone` defaults to the viewer's. */
export function DateTimeField({
  label,
  timeLabel,
  error,
  value,
  onChange,
  isClearable,
  defaultTime,
  timeZone,
}) {
  const { viewerTimeZone, formatZoneSuffix } = useFormatter();
  const shownTimeZone = timeZone ?? viewerTimeZone;
  const date = value && getZonedDate(value, shownTimeZone);
  const time = value ? getZonedTime(value, shownTimeZone) : defaultTime;
  const currentYear = getZonedDate(getNow(), shownTimeZone).slice(0, 4);
  const dateWidth = scaleWithText(DATE_WIDTH) + (isClearable ? SIZES.touchTarget : 0);

  function emitChange(nextDate, nextTime) {
    onChange(nextDate && toIso(getZonedInstant(nextDate, nextTime, shownTimeZone)));
  }

  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        <View style={[styles.date, { flexBasis: dateWidth }]}>
          <DateField
            label={label}
            isClearable={isClearable}
            dateStyle={date?.startsWith(currentYear) ? 'date' : 'dateWithYear'}
            value={date}
            onChange={(nextDate) => emitChange(nextDate, time)}
          />
        </View>
        {Boolean(value) && (
          <View style={[styles.time, { flexBasis: scaleWithText(TIME_WIDTH) }]}>
            <TimeField
              label={timeLabel + formatZoneSuffix(value, shownTimeZone)}
              value={time}
              onChange={(nextTime) => emitChange(date, nextTime)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 1 },
});
