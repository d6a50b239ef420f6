import { taskCreateSchema } from '@daybench/rules/tasks/taskSchemas';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../data/useServerForm';
import { useAttachments } from '../../files/useAttachments';
import { useEnterprise } from '../../session/sessionStore';
import { AttachmentField } from '../files/AttachmentField';
import { PersonField } from '../people/PersonField';
import { DateTimeField } from '../ui/DateTimeField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { ChecklistField } from './ChecklistField';

function toFormValues(task) {
  const { title = '', description = '', due = null, checklist = [], attachments = [] } = task;
  const assignee = { userId: task.assigneeId, name: task.assigneeName };
  return { title, description, due, checklist, attachments, assignee };
}

function toTaskInput({ assignee, checklist, attachments, ...values }) {
  return {
    ...values,
    assigneeId: assignee.userId,
    checklist: checklist.filter(({ text }) => text.trim() !== ''),
  };
}

/** `task` holds the initial values. `saveTask(input)` sends them. */
export function TaskForm({ task, submitLabel, saveTask, onSaved }) {
  const { t } = useTranslation();
  const { workEnd } = useEnterprise();
  const attachments = useAttachments(task.files);
  const form = useServerForm({
    schema: taskCreateSchema,
    defaultValues: toFormValues(task),
    toInput: toTaskInput,
    action: async (input) => saveTask({ ...input, attachments: await attachments.getFileIds() }),
    onSuccess: onSaved,
  });

  return (
    <FormContent form={form} submitLabel={submitLabel}>
      <Panel>
        <FormField form={form} name="title" label={t('tasks.fields.title')} />
        <FormField form={form} name="assignee" component={PersonField} label={t('tasks.fields.assignee')} />
        <FormField
          form={form}
          name="due"
          component={DateTimeField}
          isClearable
          label={t('tasks.fields.due')}
          timeLabel={t('tasks.fields.dueTime')}
          defaultTime={workEnd}
        />
        <FormField form={form} name="description" label={t('tasks.fields.description')} multiline />
      </Panel>
      <Panel>
        <FormField
          form={form}
          name="checklist"
          component={ChecklistField}
          label={t('tasks.fields.checklist')}
        />
        <FormField form={form} name="attachments" component={AttachmentField} attachments={attachments} />
      </Panel>
    </FormContent>
  );
}
