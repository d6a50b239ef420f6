import { formatWeekday } from '@daybench/rules/formatting';
import { useFormatter } from '../../i18n/useFormatter';
import { ChoiceChips } from '../ui/ChoiceChips';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `value` lists ISO weekdays, where Monday is 1. */
export function WeekdaysField(props) {
  const { locale } = useFormatter();
  const options = ISO_WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(value, locale),
  }));
  return <ChoiceChips isMultiple options={options} {...props} />;
}
