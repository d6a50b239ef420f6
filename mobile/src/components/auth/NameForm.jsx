import { profileUpdateSchema } from '@daybench/rules/users/userSchemas';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../api/profileApi';
import { useServerForm } from '../../data/useServerForm';
import { useReceivedInvitations } from '../../invitations/useReceivedInvitations';
import { signOut } from '../../session/accountActions';
import { storeUser } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';
import { BrandedPage } from './BrandedPage';

export function NameForm() {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: profileUpdateSchema,
    defaultValues: { name: '' },
    action: updateProfile,
    onSuccess: storeUser,
  });
  const invitedName = useReceivedInvitations().items.find(({ name }) => name)?.name;
  const { getValues, setValue } = form;

  useEffect(() => {
    if (invitedName && getValues('name') === '') setValue('name', invitedName);
  }, [invitedName, getValues, setValue]);

  return (
    <BrandedPage>
      <Panel title={t('auth.welcome')}>
        <FormField
          form={form}
          name="name"
          label={t('auth.yourName')}
          hint={t('auth.nameHint')}
          autoComplete="name"
          autoFocus
          onSubmitEditing={() => form.submit()}
        />
        <SubmitError submission={form} />
        <ActionButton label={t('common.continue')} isBusy={form.isSubmitting} onPress={form.submit} />
        <ActionButton variant="text" label={t('me.signOut')} onPress={signOut} />
      </Panel>
    </BrandedPage>
  );
}
