import { countLeaveDays, listLeaveYears } from '@daybench/rules/requests/leaveHalfDays';
import { findPeriodErrorKey } from '@daybench/rules/requests/requestSchemas';
import { useTranslation } from 'react-i18next';
import { toRequestInput } from '../../requests/requestFormValues';
import { OwnBalance } from '../allowances/OwnBalance';
import { Notice } from '../ui/Notice';
import { TotalLine } from './TotalLine';

/** How many days the half-days from `start` to `end` count, and what that leaves of the allowance. */
export function LeaveDuration({ schedule, subtype, start, end }) {
  const { t } = useTranslation();
  const errorKey = findPeriodErrorKey(toRequestInput({ type: 'leave', start, end }, { schedule }));
  if (errorKey) return <Notice tone="warning" message={t(errorKey)} />;

  const range = { firstHalfDay: start, lastHalfDay: end };
  const dayCount = countLeaveDays(schedule, range);
  if (dayCount === 0) return <Notice tone="warning" message={t('errors.leaveHasNoWorkingTime')} />;
  return (
    <>
      <TotalLine label={t('requests.duration')} value={t('common.dayCount', { count: dayCount })} />
      {listLeaveYears(schedule, range).map(({ year, days }) => (
        <OwnBalance key={year} year={year} subtype={subtype} requestedDays={days} />
      ))}
    </>
  );
}
