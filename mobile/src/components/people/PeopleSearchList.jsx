import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMemberSearch } from '../../members/useMemberSearch';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { OptionRow } from '../ui/OptionRow';
import { PersonAvatar } from '../ui/PersonAvatar';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';

/** A searchable list of the members of `enterpriseId`, which defaults to the selected enterprise. */
export function PeopleSearchList({
  enterpriseId,
  selectedIds,
  excludedIds = [],
  isSingle,
  isFull,
  onToggle,
}) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const [searchText, setSearchText] = useState('');
  const members = useMemberSearch(enterpriseId ?? enterprise.id, searchText);

  function renderMember(member) {
    const isChecked = selectedIds.includes(member.userId);
    return (
      <OptionRow
        role={isSingle ? 'radio' : 'checkbox'}
        title={member.name}
        subtitle={member.title ?? member.email}
        leading={<PersonAvatar name={member.name} avatarUrl={member.avatarUrl} />}
        isChecked={isChecked}
        disabled={isFull && !isChecked}
        onPress={() => onToggle({ userId: member.userId, name: member.name, avatarUrl: member.avatarUrl })}
      />
    );
  }

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} style={styles.search} />
      <ResourceList
        resource={members}
        items={members.items.filter((member) => !excludedIds.includes(member.userId))}
        getKey={(member) => member.userId}
        renderItem={renderMember}
        empty={{ icon: 'account-search-outline', message: t('people.empty') }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.md },
});
