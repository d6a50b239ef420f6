import { useTranslation } from 'react-i18next';
import { ProfilePanel } from '../../../../src/components/profile/ProfilePanel';
import { CountBadge } from '../../../../src/components/ui/CountBadge';
import { LinkPanel } from '../../../../src/components/ui/LinkPanel';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { confirmAction } from '../../../../src/feedback/confirmation';
import { useIncomingRequestCount } from '../../../../src/friends/friendResources';
import { LANGUAGE_NAMES } from '../../../../src/i18n/i18n';
import { useReceivedInvitations } from '../../../../src/invitations/useReceivedInvitations';
import { signOut } from '../../../../src/session/accountActions';
import { usePreferenceStore } from '../../../../src/session/preferenceStore';
import { useEnterprise } from '../../../../src/session/sessionStore';

const renderBadge = (count) => (count > 0 ? <CountBadge count={count} /> : undefined);

export default function MeScreen() {
  const { t, i18n } = useTranslation();
  const enterprise = useEnterprise();
  const appearance = usePreferenceStore((state) => state.appearance);
  const invitationCount = useReceivedInvitations().items.length;
  const requestCount = useIncomingRequestCount();

  async function confirmSignOut() {
    const question = {
      title: t('me.signOut'),
      message: t('me.signOutWarning'),
      confirmLabel: t('me.signOut'),
    };
    if (await confirmAction(question)) signOut();
  }

  const workLinks = [
    {
      icon: 'domain',
      labelKey: 'enterprises.title',
      path: '/enterprises',
      subtitle: enterprise.name,
      trailing: renderBadge(invitationCount),
    },
    enterprise.role === 'admin' && { icon: 'cog-outline', labelKey: 'admin.title', path: '/admin' },
    { icon: 'calendar-check-outline', labelKey: 'attendance.mine', path: '/attendance' },
    { icon: 'receipt-text-outline', labelKey: 'orders.title', path: '/orders' },
    {
      icon: 'account-heart-outline',
      labelKey: 'friends.title',
      path: '/friends',
      trailing: renderBadge(requestCount),
    },
  ];
  const preferenceLinks = [
    {
      icon: 'translate',
      labelKey: 'me.language',
      path: '/settings/language',
      value: LANGUAGE_NAMES[i18n.language],
    },
    {
      icon: 'theme-light-dark',
      labelKey: 'me.appearance',
      path: '/settings/appearance',
      value: t(`me.appearances.${appearance}`),
    },
    { icon: 'bell-outline', labelKey: 'notifications.title', path: '/settings/notifications' },
    { icon: 'map-marker-radius-outline', labelKey: 'punchReminder.title', path: '/settings/punch-reminder' },
  ];
  const accountLinks = [
    { icon: 'lock-outline', labelKey: 'auth.password', path: '/settings/password' },
    { icon: 'devices', labelKey: 'sessions.title', path: '/settings/sessions' },
    { icon: 'account-off-outline', labelKey: 'accountDeletion.title', path: '/delete-account' },
  ];

  return (
    <Screen isTab title={t('tabs.me')}>
      <ScrollContent>
        <ProfilePanel />
        <LinkPanel links={workLinks} />
        <LinkPanel links={preferenceLinks} />
        <LinkPanel links={accountLinks} />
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
