import { getZonedDate, getZonedInstant, getZonedTime, toIso } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { DateField } from '../ui/DateField';
import { Row } from '../ui/Row';
import { TimeField } from '../ui/TimeField';
import { useFormatter } from '../../i18n/useFormatter';

/** `value` is an ISO instant, picked in the viewer's time zone. */
export function StartField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const date = getZonedDate(value, viewerTimeZone);
  const time = getZonedTime(value, viewerTimeZone);
  const changeStart = (newDate, newTime) =>
    onChange(toIso(getZonedInstant(newDate, newTime, viewerTimeZone)));
  return (
    <Row minItemWidth={170}>
      <DateField
        label={t('meetings.date')}
        error={error}
        value={date}
        onChange={(newDate) => changeStart(newDate, time)}
      />
      <TimeField
        label={t('meetings.startTime')}
        value={time}
        onChange={(newTime) => changeStart(date, newTime)}
      />
    </Row>
  );
}
