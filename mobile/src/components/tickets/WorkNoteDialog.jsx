import { useTranslation } from 'react-i18next';
import { useAttachments } from '../../files/useAttachments';
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { AppText } from '../ui/AppText';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { PhotosField } from './PhotosField';

export function WorkNoteDialog(props) {
  const { t } = useTranslation();
  const attachments = useAttachments();
  const { form, dialogProps } = useTicketActionForm(props, {
    attachments,
    defaultValues: { comment: '', photos: [] },
  });
  const { action } = props.button;
  return (
    <FormDialog {...dialogProps}>
      <AppText tone="neutral">{t(`tickets.hints.${action}`)}</AppText>
      <FormField
        form={form}
        name="comment"
        label={t(action === 'finish' ? 'tickets.workDone' : 'tickets.note')}
        multiline
      />
      <FormField form={form} name="photos" component={PhotosField} attachments={attachments} />
    </FormDialog>
  );
}
