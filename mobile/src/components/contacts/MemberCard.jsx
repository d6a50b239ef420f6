import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../contacts/directoryResources';
import { useCurrentUser, useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ResourceContent } from '../ui/ResourceContent';
import { ScrollContent } from '../ui/ScrollContent';
import { AddressRow } from './AddressRow';
import { CardHeader } from './CardHeader';
import { PersonActions } from './PersonActions';

export function MemberCard({ id }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  const resource = useMember(id);

  function renderCard(member) {
    const { email, phone, departmentName, role, absence } = member;
    const isActive = member.status === 'active';
    const activeChips = [
      role !== 'member' && { label: t(`roles.${role}`), tone: 'primary' },
      absence && { label: t(`contacts.absences.${absence}`), tone: 'warning' },
    ];
    return (
      <ScrollContent onRefresh={resource.reload}>
        <CardHeader
          name={member.name}
          avatarUrl={member.avatarUrl}
          subtitle={member.title}
          chips={isActive ? activeChips : [{ label: t('members.former') }]}
        >
          {isActive && id !== user.id && <PersonActions person={member} enterpriseId={enterprise.id} />}
          {id === user.id && (
            <ActionButton
              variant="secondary"
              label={t('profile.edit')}
              onPress={() => router.push('/settings/profile')}
            />
          )}
        </CardHeader>
        <Panel isList>
          <ListRow
            icon="sitemap-outline"
            title={departmentName ?? t('departments.none')}
            subtitle={enterprise.name}
          />
          {email && <AddressRow kind="email" value={email} />}
          {phone && <AddressRow kind="phone" value={phone} text={member.formattedPhone} />}
        </Panel>
        {enterprise.role === 'admin' && (
          <Panel isList>
            <ListRow
              icon="account-cog-outline"
              title={t('members.manage')}
              onPress={() => router.push(`/admin/members/${id}`)}
            />
          </Panel>
        )}
      </ScrollContent>
    );
  }

  return <ResourceContent resource={resource}>{renderCard}</ResourceContent>;
}
