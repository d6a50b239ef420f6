import { countLeaveDays, parseHalfDay, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { MAX_APPROVER_COUNT } from '@daybench/rules/requests/approvalSchemas';
import { LEAVE_SUBTYPES } from '@daybench/rules/requests/requestTypes';
import { requestCreateSchema } from '@daybench/rules/requests/requestSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createRequest } from '../../api/requestApi';
import { useServerForm } from '../../data/useServerForm';
import { useAttachments } from '../../files/useAttachments';
import { getDefaultLeaveValues, toLeaveInput } from '../../requests/leaveFormValues';
import { getNow } from '../../session/serverClock';
import { useCurrentUser, useEnterprise } from '../../session/sessionStore';
import { AttachmentField } from '../files/AttachmentField';
import { PeopleField } from '../people/PeopleField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SelectField } from '../ui/SelectField';
import { HalfDayField } from './HalfDayField';

export function LeaveForm({ defaults, onSubmitted }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  const attachments = useAttachments();
  const form = useServerForm({
    schema: requestCreateSchema,
    defaultValues: getDefaultLeaveValues(defaults, getNow()),
    toInput: (values) => toLeaveInput(values, defaults.schedule),
    action: async (input) =>
      createRequest(enterprise.id, { ...input, attachments: await attachments.getFileIds() }),
    onSuccess: onSubmitted,
  });
  const [firstHalfDay, lastHalfDay] = useWatch({ control: form.control, name: ['start', 'end'] });
  const duration = t('common.dayCount', {
    count: countLeaveDays(defaults.schedule, { firstHalfDay, lastHalfDay }),
  });
  const subtypeOptions = LEAVE_SUBTYPES.map((value) => ({ value, label: t(`leaveTypes.${value}`) }));

  function keepEndAfterStart(start) {
    if (start > lastHalfDay) form.setValue('end', toHalfDay(parseHalfDay(start).date, 2));
  }

  return (
    <FormContent form={form} submitLabel={t('common.submit')}>
      <Panel>
        <FormField
          form={form}
          name="subtype"
          component={SelectField}
          label={t('requests.leaveType')}
          options={subtypeOptions}
        />
        <FormField
          form={form}
          name="start"
          component={HalfDayField}
          label={t('requests.start')}
          onChange={keepEndAfterStart}
        />
        <FormField form={form} name="end" component={HalfDayField} label={t('requests.end')} />
        <Notice icon="calendar-range-outline" message={t('requests.durationValue', { duration })} />
        <FormField form={form} name="reason" label={t('requests.reason')} multiline />
        <AttachmentField attachments={attachments} />
      </Panel>
      <Panel>
        {enterprise.memberCount === 1 ? (
          <Notice message={t('requests.onlyMemberHint')} />
        ) : (
          <FormField
            form={form}
            name="approverIds"
            component={PeopleField}
            isOrdered
            label={t('requests.approvers')}
            hint={t('requests.approversHint')}
            addLabel={t('requests.chooseApprovers')}
            maxCount={MAX_APPROVER_COUNT}
            excludedIds={[user.id]}
          />
        )}
      </Panel>
    </FormContent>
  );
}
