import { MAX_TEAM_MEMBER_COUNT, teamCreateSchema } from '@daybench/rules/contacts/contactSchemas';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createTeam, updateTeam } from '../../api/directoryApi';
import { useServerForm } from '../../data/useServerForm';
import { closeSavedForm } from '../../navigation/closeSavedForm';
import { useEnterprise } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';

/** Edits `team`, or creates one without it. */
export function TeamForm({ team }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const form = useServerForm({
    schema: teamCreateSchema,
    defaultValues: {
      name: team?.name ?? '',
      description: team?.description ?? '',
      memberIds: team?.members ?? [],
    },
    toInput: (values) => ({ ...values, memberIds: values.memberIds.map(({ userId }) => userId) }),
    action: (input) => (team ? updateTeam(team.id, input) : createTeam(enterprise.id, input)),
    onSuccess: team ? closeSavedForm : ({ id }) => router.replace(`/teams/${id}`),
  });

  return (
    <FormContent form={form} submitLabel={t('common.save')}>
      <Panel>
        <FormField form={form} name="name" label={t('teams.name')} />
        <FormField form={form} name="description" label={t('teams.description')} multiline />
      </Panel>
      <Panel>
        <FormField
          form={form}
          name="memberIds"
          component={PeopleField}
          label={t('members.title')}
          hint={t('teams.membersHint')}
          maxCount={MAX_TEAM_MEMBER_COUNT}
        />
      </Panel>
    </FormContent>
  );
}
