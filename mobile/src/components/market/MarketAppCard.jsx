import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scaleWithText } from '../../theme/fontScale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { SubscribedAppActions } from './SubscribedAppActions';
import { SubscriptionRequestButton } from './SubscriptionRequestButton';

const CATEGORY_TILES = {
  documents: { icon: 'file-document-outline', tone: 'primary' },
  finance: { icon: 'calculator-variant-outline', tone: 'success' },
  people: { icon: 'account-search-outline', tone: 'secondary' },
  sales: { icon: 'handshake-outline', tone: 'warning' },
  operations: { icon: 'package-variant-closed', tone: 'warning' },
  security: { icon: 'shield-key-outline', tone: 'secondary' },
  other: { icon: 'puzzle-outline', tone: 'primary' },
};
const STATUS_TONES = { pending: 'warning', subscribed: 'success' };

export function MarketAppCard({ app }) {
  const { t } = useTranslation();
  return (
    <Panel role="group" aria-label={app.name} style={styles.card}>
      <View style={styles.header}>
        <IconTile {...CATEGORY_TILES[app.category]} size={48} />
        <AppText
          role="heading"
          aria-level={2}
          variant="titleMedium"
          style={[styles.name, { flexBasis: scaleWithText(110) }]}
        >
          {app.name}
        </AppText>
        {app.status !== 'available' && (
          <StatusTag
            label={t(`market.statuses.${app.status}`)}
            tone={STATUS_TONES[app.status]}
            style={styles.status}
          />
        )}
      </View>
      <View style={styles.body}>
        <AppText variant="bodyLarge">{app.description}</AppText>
        <AppText tone="neutral">{t('market.scope', { scope: app.scope })}</AppText>
      </View>
      {app.status === 'subscribed' ? (
        <SubscribedAppActions app={app} />
      ) : (
        <SubscriptionRequestButton app={app} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  name: { flexGrow: 1, flexShrink: 1 },
  status: { alignSelf: 'center' },
  body: { flexGrow: 1, gap: SPACING.sm },
});
