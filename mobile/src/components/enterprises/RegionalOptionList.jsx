import { useTranslation } from 'react-i18next';
import { useRegionalOptions } from '../../enterprises/useRegionalOptions';
import { OptionRow } from '../ui/OptionRow';
import { ResourceList } from '../ui/ResourceList';

export function RegionalOptionList({ kind, query, selectedId, onSelect }) {
  const { t } = useTranslation();
  return (
    <ResourceList
      resource={useRegionalOptions(kind, query)}
      empty={{ icon: 'magnify', message: t(`enterprises.noMatch.${kind}`) }}
      renderItem={({ id, name }) => (
        <OptionRow title={id} subtitle={name} isChecked={id === selectedId} onPress={() => onSelect(id)} />
      )}
    />
  );
}
