import { useTranslation } from 'react-i18next';
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { RatingField } from './RatingField';

export function RatingDialog(props) {
  const { t } = useTranslation();
  const { form, dialogProps } = useTicketActionForm(props, { defaultValues: { rating: null, comment: '' } });
  return (
    <FormDialog {...dialogProps}>
      <FormField form={form} name="rating" component={RatingField} label={t('tickets.ratingQuestion')} />
      <FormField form={form} name="comment" label={t('tickets.optionalComment')} multiline />
    </FormDialog>
  );
}
