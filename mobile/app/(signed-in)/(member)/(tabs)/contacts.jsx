import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DirectoryPane } from '../../../../src/components/contacts/DirectoryPane';
import { ExternalContactCard } from '../../../../src/components/contacts/ExternalContactCard';
import { MemberCard } from '../../../../src/components/contacts/MemberCard';
import { TeamCard } from '../../../../src/components/contacts/TeamCard';
import { FriendCard } from '../../../../src/components/friends/FriendCard';
import { ScanButton } from '../../../../src/components/qr/ScanButton';
import { MenuButton } from '../../../../src/components/ui/MenuButton';
import { Screen } from '../../../../src/components/ui/Screen';
import { SplitView } from '../../../../src/components/ui/SplitView';
import { openEntryScreen } from '../../../../src/contacts/directoryEntries';
import { useIsWide } from '../../../../src/navigation/useIsWide';
import { useEnterprise } from '../../../../src/session/sessionStore';

const CARDS_BY_KIND = {
  member: MemberCard,
  team: TeamCard,
  external: ExternalContactCard,
  friend: FriendCard,
};

const ADD_ACTIONS = [
  { icon: 'account-plus-outline', labelKey: 'invite.title', path: '/admin/invite' },
  { icon: 'file-upload-outline', labelKey: 'staffImport.title', path: '/admin/import' },
  { icon: 'sitemap-outline', labelKey: 'departments.add', path: '/admin/department' },
  { icon: 'account-group-outline', labelKey: 'teams.add', path: '/admin/team' },
  { icon: 'card-account-phone-outline', labelKey: 'externalContacts.add', path: '/admin/external-contact' },
  { icon: 'qrcode-scan', labelKey: 'qr.scan', path: '/scan' },
];

export default function ContactsScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isAdmin = useEnterprise().role === 'admin';
  const [selectedEntry, setSelectedEntry] = useState(null);
  const Card = CARDS_BY_KIND[selectedEntry?.kind];

  const addItems = ADD_ACTIONS.map(({ icon, labelKey, path }) => ({
    icon,
    label: t(labelKey),
    onPress: () => router.push(path),
  }));
  const action = isAdmin ? (
    <MenuButton icon="plus" isFilled label={t('common.add')} items={addItems} />
  ) : (
    <ScanButton />
  );

  return (
    <Screen isTab isFullWidth title={t('tabs.contacts')} actions={action}>
      <SplitView
        list={
          <DirectoryPane
            selectedId={selectedEntry?.id}
            onOpen={isWide ? setSelectedEntry : openEntryScreen}
          />
        }
        detail={
          Card && (
            <Card key={selectedEntry.id} id={selectedEntry.id} onDeleted={() => setSelectedEntry(null)} />
          )
        }
        emptyDetail={{ icon: 'card-account-details-outline', message: t('contacts.chooseOne') }}
      />
    </Screen>
  );
}
