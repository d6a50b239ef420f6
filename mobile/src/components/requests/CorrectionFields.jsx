import { PUNCH_KINDS } from '@daybench/rules/attendance/attendanceSchemas';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DateTimeField } from '../ui/DateTimeField';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

export function CorrectionFields({ form, schedule }) {
  const { t } = useTranslation();
  const kindOptions = PUNCH_KINDS.map((value) => ({ value, label: t(`requests.punchKinds.${value}`) }));
  return (
    <Panel>
      <FormField
        form={form}
        name="subtype"
        component={ChoiceChips}
        label={t('requests.forgottenPunch')}
        options={kindOptions}
      />
      <FormField
        form={form}
        name="start"
        component={DateTimeField}
        label={t('requests.date')}
        timeLabel={t('requests.time')}
        timeZone={schedule.timeZone}
      />
      <Notice message={t('requests.correctionHint')} />
    </Panel>
  );
}
