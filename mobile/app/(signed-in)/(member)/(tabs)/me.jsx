import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { PersonAvatar } from '../../../../src/components/ui/PersonAvatar';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { confirmAction } from '../../../../src/feedback/confirmation';
import { LANGUAGE_NAMES } from '../../../../src/i18n/i18n';
import { signOut } from '../../../../src/session/accountActions';
import { usePreferenceStore } from '../../../../src/session/preferenceStore';
import { useCurrentUser, useEnterprise } from '../../../../src/session/sessionStore';

export default function MeScreen() {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  const appearance = usePreferenceStore((state) => state.appearance);

  async function confirmSignOut() {
    if (
      await confirmAction({
        title: t('me.signOut'),
        message: t('me.signOutWarning'),
        confirmLabel: t('me.signOut'),
      })
    )
      signOut();
  }

  return (
    <Screen isTab title={t('tabs.me')}>
      <ScrollContent>
        <Panel isList>
          <ListRow
            title={user.name}
            subtitle={user.email ?? user.phone}
            leading={<PersonAvatar name={user.name} avatarUrl={user.avatarUrl} size={56} />}
          />
        </Panel>
        <Panel isList>
          <ListRow
            icon="domain"
            title={t('enterprises.title')}
            value={enterprise.name}
            onPress={() => router.push('/enterprises')}
          />
          {enterprise.role === 'admin' && (
            <ListRow icon="cog-outline" title={t('admin.title')} onPress={() => router.push('/admin')} />
          )}
        </Panel>
        <Panel isList>
          <ListRow
            icon="translate"
            title={t('me.language')}
            value={LANGUAGE_NAMES[i18n.language]}
            onPress={() => router.push('/settings/language')}
          />
          <ListRow
            icon="theme-light-dark"
            title={t('me.appearance')}
            value={t(`me.appearances.${appearance}`)}
            onPress={() => router.push('/settings/appearance')}
          />
          <ListRow
            icon="bell-outline"
            title={t('notifications.title')}
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            icon="lock-outline"
            title={t('auth.password')}
            onPress={() => router.push('/settings/password')}
          />
        </Panel>
        <Panel isList>
          <ListRow
            icon="logout"
            tone="error"
            title={t('me.signOut')}
            trailing={null}
            onPress={confirmSignOut}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
