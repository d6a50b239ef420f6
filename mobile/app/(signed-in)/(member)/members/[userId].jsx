import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '../../../../src/components/contacts/MemberCard';
import { Screen } from '../../../../src/components/ui/Screen';

export default function MemberScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  return (
    <Screen title={t('contacts.card')}>
      <MemberCard id={userId} />
    </Screen>
  );
}
