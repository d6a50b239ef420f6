import { useTranslation } from 'react-i18next';
import { deleteTeam, openTeamChat } from '../../api/directoryApi';
import { useOpenChat } from '../../chats/useOpenChat';
import { openEntryScreen, toMemberEntry } from '../../contacts/directoryEntries';
import { useTeam } from '../../contacts/directoryResources';
import { useCurrentUser } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { ResourceContent } from '../ui/ResourceContent';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { CardHeader } from './CardHeader';
import { EntryRow } from './EntryRow';
import { RecordAdminPanel } from './RecordAdminPanel';

export function TeamCard({ id, onDeleted }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const resource = useTeam(id);
  const chat = useOpenChat(() => openTeamChat(id));

  function renderCard({ name, description, members, memberIds }) {
    return (
      <ScrollContent onRefresh={resource.reload}>
        <CardHeader name={name} icon="account-group-outline" subtitle={description}>
          {memberIds.includes(user.id) ? (
            <ActionButton
              icon="forum-outline"
              label={t('teams.openChat')}
              isBusy={chat.isSubmitting}
              onPress={chat.submit}
            />
          ) : (
            <Notice message={t('teams.chatForMembers')} />
          )}
          <SubmitError submission={chat} />
        </CardHeader>
        <Panel isList={members.length > 0} title={t('enterprises.memberCount', { count: members.length })}>
          {members.map((member) => (
            <EntryRow key={member.userId} entry={toMemberEntry(member)} onOpen={openEntryScreen} />
          ))}
        </Panel>
        <RecordAdminPanel
          editPath={`/admin/team?teamId=${id}`}
          deleteLabel={t('teams.delete')}
          deleteWarning={t('teams.deleteWarning', { name })}
          deleteRecord={() => deleteTeam(id)}
          onDeleted={onDeleted}
        />
      </ScrollContent>
    );
  }

  return <ResourceContent resource={resource}>{renderCard}</ResourceContent>;
}
