import { REPEAT_RULES } from '@daybench/rules/events/eventSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listReminderChoices } from '../../events/eventFormValues';
import { formatReminder } from '../../events/eventText';
import { DateField } from '../ui/DateField';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';

/** The reminder and the repeat rule. */
export function EventOptionFields({ form }) {
  const { t } = useTranslation();
  const [isAllDay, repeat, reminderMin] = useWatch({
    control: form.control,
    name: ['isAllDay', 'repeat', 'reminderMin'],
  });
  // An event made through the API can have a reminder that is not among the usual choices.
  const reminderValues = [...new Set([...listReminderChoices(isAllDay), reminderMin ?? 0])].sort(
    (first, second) => first - second,
  );

  return (
    <>
      <FormField
        form={form}
        name="reminderMin"
        component={SelectField}
        label={t('events.fields.reminder')}
        options={[null, ...reminderValues].map((value) => ({
          value,
          label: formatReminder({ reminderMin: value, isAllDay }, t),
        }))}
      />
      <FormField
        form={form}
        name="repeat"
        component={SelectField}
        label={t('events.fields.repeat')}
        options={[null, ...REPEAT_RULES].map((value) => ({
          value,
          label: t(`events.repeats.${value ?? 'never'}`),
        }))}
      />
      {repeat !== null && (
        <FormField
          form={form}
          name="repeatUntil"
          component={DateField}
          isClearable
          label={t('events.fields.repeatUntil')}
          hint={t('events.repeatUntilHint')}
        />
      )}
    </>
  );
}
