import { useTranslation } from 'react-i18next';
import { useDirectorySearch } from '../../contacts/directoryResources';
import { ResourceList } from '../ui/ResourceList';
import { EntryRow } from './EntryRow';

export function DirectorySearchResults({ searchText, ...rowProps }) {
  const { t } = useTranslation();
  const results = useDirectorySearch(searchText);
  const getChip = ({ kind }) => kind !== 'member' && { label: t(`contacts.kinds.${kind}`) };
  return (
    <ResourceList
      resource={results}
      renderItem={(entry) => <EntryRow entry={entry} chip={getChip(entry)} {...rowProps} />}
      empty={{ icon: 'account-search-outline', message: t('contacts.noResults') }}
    />
  );
}
