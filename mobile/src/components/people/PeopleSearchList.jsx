import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMemberSearch } from '../../members/useMemberSearch';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { OptionRow } from '../ui/OptionRow';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';

/**
 * A searchable list of the members of `enterpriseId`, which defaults to the selected enterprise. Null lists friends.
 * Without `selectedIds`, the rows are buttons.
 */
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
  const members = useMemberSearch(enterpriseId === undefined ? enterprise.id : enterpriseId, searchText);

  function renderMember({ userId, name, avatarUrl, title, email }) {
    const rowProps = {
      title: name,
      subtitle: title ?? email,
      leading: <NameAvatar name={name} avatarUrl={avatarUrl} />,
      onPress: () => onToggle({ userId, name, avatarUrl }),
    };
    if (!selectedIds) return <ListRow {...rowProps} />;
    const isChecked = selectedIds.includes(userId);
    return (
      <OptionRow
        role={isSingle ? 'radio' : 'checkbox'}
        isChecked={isChecked}
        disabled={isFull && !isChecked}
        {...rowProps}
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
        empty={{
          icon: 'account-search-outline',
          message: t(enterpriseId === null ? 'people.noFriends' : 'people.empty'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.md },
});
