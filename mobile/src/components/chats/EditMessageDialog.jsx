import { messageEditSchema } from '@daybench/rules/chats/messageSchemas';
import { useTranslation } from 'react-i18next';
import { editMessage } from '../../api/messageApi';
import { listMentionIds } from '../../chats/messageText';
import { useServerForm } from '../../data/useServerForm';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function EditMessageDialog({ chat, message, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: messageEditSchema,
    defaultValues: { body: message.body },
    toInput: ({ body }) => ({ body, mentionIds: listMentionIds(body, chat.members) }),
    action: (input) => editMessage(message.id, input),
    onSuccess: onClose,
  });
  return (
    <FormDialog form={form} title={t('chats.editMessage')} submitLabel={t('common.save')} onClose={onClose}>
      <FormField form={form} name="body" label={t('chats.message')} multiline autoFocus />
    </FormDialog>
  );
}
