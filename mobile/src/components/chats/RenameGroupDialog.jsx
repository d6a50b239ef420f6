import { chatRenameSchema } from '@daybench/rules/chats/chatSchemas';
import { useTranslation } from 'react-i18next';
import { renameGroup } from '../../api/conversationApi';
import { useServerForm } from '../../data/useServerForm';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function RenameGroupDialog({ chat, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: chatRenameSchema,
    defaultValues: { title: chat.title },
    action: (input) => renameGroup(chat.id, input),
    onSuccess: onClose,
  });
  return (
    <FormDialog form={form} title={t('chats.rename')} submitLabel={t('common.save')} onClose={onClose}>
      <FormField form={form} name="title" label={t('chats.groupName')} autoFocus />
    </FormDialog>
  );
}
