import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FriendCard } from '../../../../src/components/friends/FriendCard';
import { Screen } from '../../../../src/components/ui/Screen';
import { goBack } from '../../../../src/navigation/navigationActions';

export default function FriendScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  return (
    <Screen title={t('contacts.card')}>
      <FriendCard id={userId} onDeleted={() => goBack('/contacts')} />
    </Screen>
  );
}
