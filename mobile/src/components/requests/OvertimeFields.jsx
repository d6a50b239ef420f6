import { countOvertimeHours, getDefaultOvertimeSubtype } from '@daybench/rules/requests/overtimeHours';
import { findPeriodErrorKey } from '@daybench/rules/requests/requestSchemas';
import { OVERTIME_SUBTYPES } from '@daybench/rules/requests/requestTypes';
import { getZonedDate, toEpochMs, toIso } from '@daybench/rules/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StartEndFields } from '../schedule/StartEndFields';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { TotalLine } from './TotalLine';

export function OvertimeFields({ form, schedule }) {
  const { t } = useTranslation();
  const { timeZone } = schedule;
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const errorKey = findPeriodErrorKey({ type: 'overtime', start, end });
  const subtypeOptions = OVERTIME_SUBTYPES.map((value) => ({ value, label: t(`overtimeTypes.${value}`) }));

  /** A new start date keeps a valid duration, and proposes the subtype of that date. */
  function handleStartChange(newStart) {
    form.clearErrors('end');
    if (getZonedDate(newStart, timeZone) === getZonedDate(start, timeZone)) return;
    if (!errorKey) form.setValue('end', toIso(toEpochMs(end) + toEpochMs(newStart) - toEpochMs(start)));
    form.setValue('subtype', getDefaultOvertimeSubtype(schedule, newStart));
  }

  return (
    <Panel>
      <StartEndFields form={form} timeZone={timeZone} onStartChange={handleStartChange} />
      <FormField
        form={form}
        name="subtype"
        component={ChoiceChips}
        label={t('requests.overtimeType')}
        options={subtypeOptions}
      />
      {errorKey ? (
        <Notice tone="warning" message={t(errorKey)} />
      ) : (
        <TotalLine
          label={t('requests.countedHours')}
          value={t('requests.hourCount', { count: countOvertimeHours({ start, end }) })}
        />
      )}
    </Panel>
  );
}
