import { namedShiftSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { useTranslation } from 'react-i18next';
import { deleteShift } from '../../api/workScheduleApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useServerForm } from '../../data/useServerForm';
import { showSuccessToast } from '../../feedback/toasts';
import { goBack } from '../../navigation/navigationActions';
import { useEnterprise } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';
import { ShiftFields } from './ShiftFields';

/** Edits `shift`, which has no `id` when it is new. `saveShift(input)` sends it. */
export function ShiftForm({ shift, saveShift }) {
  const { t } = useTranslation();
  const { timeZone } = useEnterprise();

  function closeForm(message) {
    showSuccessToast(message);
    goBack('/admin/shifts');
  }

  const form = useServerForm({
    schema: namedShiftSchema,
    defaultValues: shift,
    toInput: (values) => ({ ...values, memberIds: values.members.map(({ userId }) => userId) }),
    action: saveShift,
    onSuccess: () => closeForm(t('common.saved')),
  });

  function handleDeleted() {
    form.reset();
    closeForm(t('shifts.deleted'));
  }

  const deletion = useConfirmedSubmit(deleteShift, { onSuccess: handleDeleted });

  const question = {
    title: t('shifts.deleteTitle', { name: shift.name }),
    message: t('shifts.deleteMessage'),
    confirmLabel: t('common.delete'),
  };

  const deleteButton = shift.id && (
    <ActionButton
      variant="secondary"
      isDestructive
      label={t('common.delete')}
      isBusy={deletion.isSubmitting}
      onPress={() => deletion.confirm(question, shift.id)}
    />
  );

  return (
    <FormContent form={form} submitLabel={t('common.save')} secondaryAction={deleteButton}>
      <SubmitError submission={deletion} />
      <Panel>
        <FormField form={form} name="name" label={t('shifts.name')} hint={t('shifts.nameHint')} />
        <ShiftFields form={form} />
      </Panel>
      <Panel>
        <FormField
          form={form}
          name="members"
          component={PeopleField}
          label={t('shifts.people')}
          hint={t('shifts.peopleHint')}
        />
      </Panel>
      <AppText tone="neutral">{t('hours.hint', { timeZone })}</AppText>
    </FormContent>
  );
}
