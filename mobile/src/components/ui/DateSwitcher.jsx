import { addDaysToDate } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { PeriodSwitcher } from './PeriodSwitcher';

export function DateSwitcher({ date, onChange, style }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <PeriodSwitcher
      title={formatDate(date, 'longDate')}
      previousLabel={t('schedule.previousDay')}
      nextLabel={t('schedule.nextDay')}
      onStep={(step) => onChange(addDaysToDate(date, step))}
      style={style}
    />
  );
}
