import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from './ListRow';
import { Panel } from './Panel';

/** A card of rows that open other screens. `links` are `{ icon, labelKey, path }`, plus any ListRow props. */
export function LinkPanel({ title, links }) {
  const { t } = useTranslation();
  return (
    <Panel isList title={title}>
      {links.filter(Boolean).map(({ labelKey, path, ...rowProps }) => (
        <ListRow key={path} title={t(labelKey)} onPress={() => router.push(path)} {...rowProps} />
      ))}
    </Panel>
  );
}
