import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TeamCard } from '../../../../src/components/contacts/TeamCard';
import { Screen } from '../../../../src/components/ui/Screen';
import { goBack } from '../../../../src/navigation/navigationActions';

export default function TeamScreen() {
  const { t } = useTranslation();
  const { teamId } = useLocalSearchParams();
  return (
    <Screen title={t('contacts.kinds.team')}>
      <TeamCard id={teamId} onDeleted={() => goBack('/contacts')} />
    </Screen>
  );
}
