import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../contacts/directoryResources';
import { useEnterprise } from '../../session/sessionStore';
import { ResourceList } from '../ui/ResourceList';
import { EntryRow } from './EntryRow';

export function TeamList(rowProps) {
  const { t } = useTranslation();
  const isAdmin = useEnterprise().role === 'admin';
  const teams = useTeams();
  const toEntry = (team) => ({
    ...team,
    kind: 'team',
    detail: t('enterprises.memberCount', { count: team.memberCount }),
  });
  return (
    <ResourceList
      resource={teams}
      renderItem={(team) => <EntryRow entry={toEntry(team)} {...rowProps} />}
      empty={{
        icon: 'account-group-outline',
        message: t('teams.empty'),
        actionLabel: t('teams.add'),
        onAction: isAdmin ? () => router.push('/admin/team') : undefined,
      }}
    />
  );
}
