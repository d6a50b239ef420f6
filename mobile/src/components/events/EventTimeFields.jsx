import { toEpochMs, toIso } from '@daybench/rules/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDatesOfInstants, getDefaultInstants, getDefaultReminderMin } from '../../events/eventFormValues';
import { useFormatter } from '../../i18n/useFormatter';
import { StartEndFields } from '../schedule/StartEndFields';
import { DateField } from '../ui/DateField';
import { FormField } from '../ui/FormField';
import { SwitchField } from '../ui/SwitchField';

/** Returns the ISO end that keeps the length when `start` becomes `nextStart`. Takes instants or dates. */
function getShiftedEnd(start, end, nextStart) {
  return toIso(toEpochMs(nextStart) + toEpochMs(end) - toEpochMs(start));
}

export function EventTimeFields({ form }) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const [isAllDay, start, end, startDate, endDate, reminderMin] = useWatch({
    control: form.control,
    name: ['isAllDay', 'start', 'end', 'startDate', 'endDate', 'reminderMin'],
  });

  function setValues(values) {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
    form.clearErrors(Object.keys(values));
  }

  function convertTiming(nextIsAllDay) {
    const dates = getDatesOfInstants({ start, end }, viewerTimeZone);
    if (nextIsAllDay) setValues(dates);
    else if (dates.startDate !== startDate) setValues(getDefaultInstants(startDate, viewerTimeZone));
    if (reminderMin !== null) setValues({ reminderMin: getDefaultReminderMin(nextIsAllDay) });
  }

  function moveEnd(nextStart) {
    setValues({ end: start < end ? getShiftedEnd(start, end, nextStart) : end });
  }

  function moveEndDate(nextDate) {
    setValues({
      endDate: startDate <= endDate ? getShiftedEnd(startDate, endDate, nextDate).slice(0, 10) : endDate,
    });
  }

  return (
    <>
      <FormField
        form={form}
        name="isAllDay"
        component={SwitchField}
        label={t('schedule.allDay')}
        onChange={convertTiming}
      />
      {isAllDay && (
        <>
          <FormField
            form={form}
            name="startDate"
            component={DateField}
            label={t('events.fields.firstDay')}
            onChange={moveEndDate}
          />
          <FormField form={form} name="endDate" component={DateField} label={t('events.fields.lastDay')} />
        </>
      )}
      {!isAllDay && <StartEndFields form={form} onStartChange={moveEnd} />}
    </>
  );
}
