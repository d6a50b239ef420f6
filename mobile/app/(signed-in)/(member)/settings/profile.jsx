import { titleSchema } from '@daybench/rules/members/memberSchemas';
import { profileUpdateSchema } from '@daybench/rules/users/userSchemas';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { updateMember } from '../../../../src/api/memberApi';
import { updateProfile } from '../../../../src/api/profileApi';
import { AvatarEditor } from '../../../../src/components/profile/AvatarEditor';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { useServerForm } from '../../../../src/data/useServerForm';
import { closeSavedForm } from '../../../../src/navigation/closeSavedForm';
import { refreshAccount } from '../../../../src/session/accountActions';
import { useCurrentUser, useEnterprise } from '../../../../src/session/sessionStore';

const profileFormSchema = profileUpdateSchema.extend({ title: titleSchema });

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();

  async function saveProfile({ name, title }) {
    await Promise.all([updateProfile({ name }), updateMember(enterprise.id, user.id, { title })]);
    await refreshAccount();
  }

  const form = useServerForm({
    schema: profileFormSchema,
    defaultValues: { name: user.name, title: enterprise.title ?? '' },
    action: saveProfile,
    onSuccess: closeSavedForm,
  });

  return (
    <Screen title={t('profile.edit')}>
      <FormContent form={form} submitLabel={t('common.save')}>
        <Panel>
          <AvatarEditor />
          <FormField form={form} name="name" label={t('contacts.name')} autoComplete="name" />
          <FormField
            form={form}
            name="title"
            label={t('contacts.jobTitle')}
            hint={t('profile.titleHint', { enterprise: enterprise.name })}
          />
        </Panel>
        <Panel isList title={t('profile.signInDetails')}>
          {['email', 'phone'].map((kind) => (
            <ListRow
              key={kind}
              icon={`${kind}-outline`}
              title={t(`contacts.${kind}`)}
              subtitle={user[kind] ?? t('profile.notSet')}
              onPress={() => router.push(`/settings/identifier?kind=${kind}`)}
            />
          ))}
        </Panel>
      </FormContent>
    </Screen>
  );
}
