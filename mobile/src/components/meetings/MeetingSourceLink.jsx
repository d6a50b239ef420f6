import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

const SOURCES = {
  event: { icon: 'calendar-blank-outline', pathPrefix: '/events/' },
  ticket: { icon: 'ticket-outline', pathPrefix: '/tickets/' },
};

export function MeetingSourceLink({ sourceType, sourceId }) {
  const { t } = useTranslation();
  const { icon, pathPrefix } = SOURCES[sourceType];
  return (
    <Panel isList>
      <ListRow
        icon={icon}
        title={t(`meetings.sources.${sourceType}`)}
        onPress={() => router.navigate(pathPrefix + sourceId)}
      />
    </Panel>
  );
}
