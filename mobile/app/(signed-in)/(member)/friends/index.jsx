import { useTranslation } from 'react-i18next';
import { FriendList } from '../../../../src/components/friends/FriendList';
import { ScanButton } from '../../../../src/components/qr/ScanButton';
import { Screen } from '../../../../src/components/ui/Screen';
import { openEntryScreen } from '../../../../src/contacts/directoryEntries';

export default function FriendsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('friends.title')} actions={<ScanButton />}>
      <FriendList onOpen={openEntryScreen} />
    </Screen>
  );
}
