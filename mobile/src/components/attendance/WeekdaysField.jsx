import { formatWeekday } from '../../attendance/weekdayNames';
import { useFormatter } from '../../i18n/useFormatter';
import { ChoiceChips } from '../ui/ChoiceChips';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `value` lists ISO weekdays, where Monday is 1. */
export function WeekdaysField(props) {
  const { formatDate } = useFormatter();
  const options = ISO_WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(value, formatDate),
  }));
  return <ChoiceChips isMultiple options={options} {...props} />;
}
