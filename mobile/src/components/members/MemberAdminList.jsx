import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinDetails, toMemberEntry } from '../../contacts/directoryEntries';
import { useMembers } from '../../contacts/directoryResources';
import { useFormatter } from '../../i18n/useFormatter';
import { EntryRow } from '../contacts/EntryRow';
import { ResourceList } from '../ui/ResourceList';

export function MemberAdminList({ isFormer, searchText }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const members = useMembers({ isFormer, searchText });

  function renderMember(member) {
    const detail = isFormer
      ? t('members.leftOn', { date: formatInstant(member.leftAt, 'dateWithYear') })
      : joinDetails(member.title, member.departmentName);
    return (
      <EntryRow
        entry={{ ...toMemberEntry(member), detail }}
        chip={!isFormer && member.role !== 'member' && { label: t(`roles.${member.role}`), tone: 'primary' }}
        onOpen={({ id }) => router.push(`/admin/members/${id}`)}
      />
    );
  }

  return (
    <ResourceList
      resource={members}
      getKey={(member) => member.userId}
      renderItem={renderMember}
      empty={{
        icon: 'account-search-outline',
        message: t(searchText ? 'contacts.noResults' : 'members.noFormer'),
      }}
    />
  );
}
