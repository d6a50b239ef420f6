import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

/** `provider` is undefined while it loads, and null if the server has none. */
export function GetHelpCard({ provider }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <View style={styles.heading}>
        <IconTile icon="face-agent" size={56} />
        <View style={styles.texts}>
          <AppText variant="titleMedium">{provider?.name ?? t('itHome.title')}</AppText>
          <StatusTag
            label={t(provider?.isStaffed ? 'itHome.staffed' : 'itHome.unstaffed')}
            tone={provider?.isStaffed ? 'success' : 'neutral'}
          />
        </View>
      </View>
      {provider === null && <Notice tone="warning" message={t('tickets.noProvider')} />}
      <Row>
        <ActionButton
          variant="secondary"
          label={t('itHome.helpChat')}
          onPress={() => router.push('/help')}
          style={styles.button}
        />
        <ActionButton
          label={t('tickets.new')}
          onPress={() => router.push('/tickets/new')}
          style={styles.button}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  button: { flexGrow: 1 },
});
