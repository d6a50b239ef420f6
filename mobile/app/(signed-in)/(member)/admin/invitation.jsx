import { invitationCreateSchema } from '@daybench/rules/invitations/invitationSchemas';
import { useTranslation } from 'react-i18next';
import { createInvitation } from '../../../../src/api/invitationApi';
import { IdentifierField } from '../../../../src/components/auth/IdentifierField';
import { DepartmentField } from '../../../../src/components/contacts/DepartmentField';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { useServerForm } from '../../../../src/data/useServerForm';
import { showInvitationToast } from '../../../../src/invitations/invitationToast';
import { goBack } from '../../../../src/navigation/navigationActions';
import { useEnterprise } from '../../../../src/session/sessionStore';

function closeSentForm(invitation) {
  showInvitationToast(invitation);
  goBack();
}

export default function InvitationFormScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const form = useServerForm({
    schema: invitationCreateSchema,
    defaultValues: { identifier: '', name: '', departmentId: null, title: '' },
    action: (input) => createInvitation(enterprise.id, input),
    onSuccess: closeSentForm,
  });

  return (
    <Screen title={t('invitations.byEmail')}>
      <FormContent form={form} submitLabel={t('invitations.send')}>
        <Panel>
          <IdentifierField
            form={form}
            label={t('contacts.email')}
            hint={t('invitations.acceptHint')}
            autoComplete="off"
          />
        </Panel>
        <Panel title={t('invitations.optionalDetails')}>
          <FormField form={form} name="name" label={t('contacts.name')} autoCapitalize="words" />
          <FormField form={form} name="departmentId" component={DepartmentField} />
          <FormField form={form} name="title" label={t('contacts.jobTitle')} />
        </Panel>
      </FormContent>
    </Screen>
  );
}
