import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnreadAlertCount } from '../../alerts/alertResources';
import { CountBadge } from '../ui/CountBadge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

/** Each tool's `name` is also its route. */
const TOOLS = [
  { name: 'diagnose', icon: 'stethoscope', tone: 'primary' },
  { name: 'alerts', icon: 'bell-alert-outline', tone: 'error' },
  { name: 'devices', icon: 'laptop', tone: 'secondary' },
  { name: 'stations', icon: 'map-marker-radius-outline', tone: 'success' },
  { name: 'recommendations', icon: 'lightbulb-on-outline', tone: 'warning' },
];

export function ServiceToolsPanel() {
  const { t } = useTranslation();
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <Panel isList>
      {TOOLS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`itHome.tools.${name}`)}
          subtitle={t(`itHome.toolHints.${name}`)}
          trailing={
            name === 'alerts' && unreadAlertCount > 0 ? <CountBadge count={unreadAlertCount} /> : undefined
          }
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </Panel>
  );
}
