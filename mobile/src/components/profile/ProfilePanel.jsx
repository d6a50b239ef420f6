import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser, useEnterprise } from '../../session/sessionStore';
import { CardAction } from '../contacts/CardAction';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

export function ProfilePanel() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  return (
    <Panel isList>
      <ListRow
        aria-label={`${t('profile.edit')}, ${user.name}`}
        title={user.name}
        subtitle={enterprise.title}
        leading={<NameAvatar name={user.name} avatarUrl={user.avatarUrl} size={64} />}
        onPress={() => router.push('/settings/profile')}
      >
        <AppText tone="neutral">{user.email ?? user.phone}</AppText>
      </ListRow>
      <Row minItemWidth={100} style={styles.actions}>
        <CardAction icon="qrcode" label={t('qr.mine')} onPress={() => router.push('/my-qr')} />
        <CardAction icon="qrcode-scan" label={t('qr.scan')} onPress={() => router.push('/scan')} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { padding: 12 },
});
