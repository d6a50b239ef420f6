import { memberUpdateSchema, ROLES } from '@daybench/rules/members/memberSchemas';
import { useTranslation } from 'react-i18next';
import { removeMember, updateMember } from '../../api/memberApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useServerForm } from '../../data/useServerForm';
import { closeSavedForm } from '../../navigation/closeSavedForm';
import { useCurrentUser, useEnterprise } from '../../session/sessionStore';
import { DepartmentField } from '../contacts/DepartmentField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

export function MemberForm({ member }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  const { userId, name, role, departmentId, title } = member;
  const form = useServerForm({
    schema: memberUpdateSchema,
    defaultValues: { role, departmentId, title: title ?? '' },
    action: (changes) => updateMember(enterprise.id, userId, changes),
    onSuccess: closeSavedForm,
  });
  const removal = useConfirmedSubmit(() => removeMember(enterprise.id, userId));
  const question = {
    title: t('common.removeNamed', { name }),
    message: t('members.removeWarning'),
    confirmLabel: t('members.confirmRemove'),
  };
  const roles = ROLES.filter((value) => value !== 'agent' || enterprise.isProvider);

  return (
    <FormContent form={form} submitLabel={t('common.save')}>
      <Panel>
        <FormField form={form} name="departmentId" component={DepartmentField} />
        <FormField form={form} name="title" label={t('contacts.jobTitle')} />
        <FormField
          form={form}
          name="role"
          component={ChoiceChips}
          label={t('members.role')}
          hint={t('members.roleHint')}
          options={roles.map((value) => ({ value, label: t(`roles.${value}`) }))}
        />
      </Panel>
      {userId !== user.id && (
        <Panel isList>
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={t('members.remove')}
            trailing={null}
            onPress={() => removal.confirm(question)}
          />
        </Panel>
      )}
      <SubmitError submission={removal} />
    </FormContent>
  );
}
