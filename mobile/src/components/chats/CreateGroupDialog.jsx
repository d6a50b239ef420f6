import { chatCreateSchema, MAX_GROUP_MEMBERS } from '@daybench/rules/chats/chatSchemas';
import { useTranslation } from 'react-i18next';
import { createChat } from '../../api/conversationApi';
import { useServerForm } from '../../data/useServerForm';
import { useCurrentUser } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function CreateGroupDialog({ enterpriseId, onCreated, onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useServerForm({
    schema: chatCreateSchema,
    defaultValues: { title: '', memberIds: [] },
    toInput: ({ title, memberIds: people }) => ({
      kind: 'group',
      enterpriseId,
      title,
      memberIds: people.map(({ userId }) => userId),
    }),
    action: createChat,
    onSuccess: onCreated,
  });

  return (
    <FormDialog form={form} title={t('chats.newGroup')} submitLabel={t('common.create')} onClose={onClose}>
      <FormField form={form} name="title" label={t('chats.groupName')} />
      <FormField
        form={form}
        name="memberIds"
        component={PeopleField}
        label={t('chats.members')}
        enterpriseId={enterpriseId}
        excludedIds={[user.id]}
        maxCount={MAX_GROUP_MEMBERS - 1}
      />
    </FormDialog>
  );
}
