import { addMonthsToMonth } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { PeriodSwitcher } from './PeriodSwitcher';

/** `month` is 'YYYY-MM'. */
export function MonthSwitcher({ month, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <PeriodSwitcher
      title={formatDate(`${month}-01`, 'month')}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      onStep={(step) => onChange(addMonthsToMonth(month, step))}
    />
  );
}
