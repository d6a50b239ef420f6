import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeskHelpChats } from '../../help/helpResources';
import { useQueueCounts } from '../../provider/providerResources';
import { SPACING } from '../../theme/tokens';
import { CountBadge } from '../ui/CountBadge';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { DeskFigureTile } from './DeskFigureTile';

const COUNT_TONES = { unassigned: 'primary', mine: 'secondary', waiting: 'warning', disputed: 'error' };

const LINKS = [
  { name: 'queue', icon: 'tray-full', href: '/desk' },
  { name: 'helpChats', icon: 'forum-outline', href: '/desk/help' },
  { name: 'metrics', icon: 'chart-box-outline', href: '/desk/metrics', isAdminOnly: true },
  { name: 'customers', icon: 'wallet-outline', href: '/desk/customers', isAdminOnly: true },
  { name: 'agents', icon: 'account-wrench-outline', href: '/desk/agents', isAdminOnly: true },
  { name: 'settings', icon: 'cog-outline', href: '/desk/settings', isAdminOnly: true },
];

/** The provider staff's way into the desk, on the IT service tab. */
export function DeskPanel({ provider }) {
  const { t } = useTranslation();
  const counts = useQueueCounts().data;
  const waitingChatCount = useDeskHelpChats('queued').items.length;
  const isConfigured = provider.paymentInstructions !== '' || provider.staffedHours.length > 0;
  const rowPropsByName = {
    helpChats: waitingChatCount > 0 && { trailing: <CountBadge count={waitingChatCount} /> },
    settings: !isConfigured && { tone: 'warning', subtitle: t('desk.notConfigured') },
  };

  return (
    <Panel isList title={t('desk.title')}>
      <Row minItemWidth="40%" style={styles.counts}>
        {Object.entries(COUNT_TONES).map(([view, tone]) => (
          <DeskFigureTile
            key={view}
            label={t(`desk.views.${view}`)}
            value={counts?.[view]}
            tone={counts?.[view] > 0 ? tone : undefined}
            onPress={() => router.push(`/desk?view=${view}`)}
          />
        ))}
      </Row>
      {LINKS.filter((link) => provider.role === 'admin' || !link.isAdminOnly).map(({ name, icon, href }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`desk.${name}`)}
          onPress={() => router.push(href)}
          {...rowPropsByName[name]}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  counts: { padding: SPACING.md, paddingTop: SPACING.sm },
});
