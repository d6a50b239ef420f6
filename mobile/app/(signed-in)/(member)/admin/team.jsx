import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TeamForm } from '../../../../src/components/contacts/TeamForm';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { useTeam } from '../../../../src/contacts/directoryResources';

export default function TeamFormScreen() {
  const { t } = useTranslation();
  const { teamId } = useLocalSearchParams();
  const resource = useTeam(teamId, { isEnabled: Boolean(teamId), needsFreshData: true });
  return (
    <Screen title={t(teamId ? 'teams.edit' : 'teams.add')}>
      {teamId ? (
        <ResourceContent resource={resource}>{(team) => <TeamForm team={team} />}</ResourceContent>
      ) : (
        <TeamForm />
      )}
    </Screen>
  );
}
