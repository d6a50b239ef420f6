import { taskCreateSchema } from '@daybench/rules/tasks/taskSchemas';
import { getZonedInstant, toIso } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { createTask } from '../../../../src/api/taskListApi';
import { PersonField } from '../../../../src/components/people/PersonField';
import { DateField } from '../../../../src/components/ui/DateField';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { useServerForm } from '../../../../src/data/useServerForm';
import { getDeviceTimeZone } from '../../../../src/i18n/deviceLocale';
import { goBack } from '../../../../src/navigation/navigationActions';
import { useCurrentUser, useEnterprise } from '../../../../src/session/sessionStore';

function toTaskInput({ assignee, due, ...values }) {
  return {
    ...values,
    assigneeId: assignee.userId,
    due: due && toIso(getZonedInstant(due, '23:59', getDeviceTimeZone())),
  };
}

export default function NewTaskScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  const form = useServerForm({
    schema: taskCreateSchema,
    defaultValues: { title: '', assignee: { userId: user.id, name: user.name }, due: null, description: '' },
    toInput: toTaskInput,
    action: (input) => createTask(enterprise.id, input),
    onSuccess: () => goBack(),
  });

  return (
    <Screen title={t('tasks.new')}>
      <FormContent form={form} submitLabel={t('common.create')}>
        <Panel>
          <FormField form={form} name="title" label={t('tasks.fields.title')} />
          <FormField form={form} name="assignee" component={PersonField} label={t('tasks.fields.assignee')} />
          <FormField form={form} name="due" component={DateField} isClearable label={t('tasks.fields.due')} />
          <FormField form={form} name="description" label={t('tasks.fields.description')} multiline />
        </Panel>
      </FormContent>
    </Screen>
  );
}
