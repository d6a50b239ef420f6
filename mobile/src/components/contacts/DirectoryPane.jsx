import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIncomingRequestCount } from '../../friends/friendResources';
import { useIsWide } from '../../navigation/useIsWide';
import { SPACING } from '../../theme/tokens';
import { FriendList } from '../friends/FriendList';
import { SearchField } from '../ui/SearchField';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { DepartmentBrowser } from './DepartmentBrowser';
import { DirectorySearchResults } from './DirectorySearchResults';
import { ExternalContactList } from './ExternalContactList';
import { TeamList } from './TeamList';

const VIEWS = ['organisation', 'teams', 'external', 'friends'];

/** The search field over the four lists of Contacts. On a wide screen, departments open within it. */
export function DirectoryPane({ selectedId, onOpen }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState('organisation');
  const [departmentId, setDepartmentId] = useState(null);
  const requestCount = useIncomingRequestCount();

  function openEntry(entry) {
    if (!isWide || entry.kind !== 'department') return onOpen(entry);
    setSearchText('');
    setView('organisation');
    setDepartmentId(entry.id);
  }

  const rowProps = { selectedId, onOpen: openEntry };
  const tabs = VIEWS.map((value) => ({
    value,
    label: t(`contacts.views.${value}`),
    badgeCount: value === 'friends' ? requestCount : 0,
  }));
  return (
    <>
      <SearchField
        label={t('contacts.search')}
        value={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      {searchText.trim() ? (
        <DirectorySearchResults searchText={searchText} {...rowProps} />
      ) : (
        <>
          <SegmentedTabs options={tabs} value={view} onChange={setView} />
          {view === 'organisation' && (
            <DepartmentBrowser
              key={departmentId}
              departmentId={departmentId}
              onOpenParent={setDepartmentId}
              onDeleted={() => setDepartmentId(null)}
              {...rowProps}
            />
          )}
          {view === 'teams' && <TeamList {...rowProps} />}
          {view === 'external' && <ExternalContactList {...rowProps} />}
          {view === 'friends' && <FriendList {...rowProps} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
});
