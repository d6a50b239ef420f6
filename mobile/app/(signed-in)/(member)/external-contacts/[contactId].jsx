import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ExternalContactCard } from '../../../../src/components/contacts/ExternalContactCard';
import { Screen } from '../../../../src/components/ui/Screen';
import { goBack } from '../../../../src/navigation/navigationActions';

export default function ExternalContactScreen() {
  const { t } = useTranslation();
  const { contactId } = useLocalSearchParams();
  return (
    <Screen title={t('contacts.card')}>
      <ExternalContactCard id={contactId} onDeleted={() => goBack('/contacts')} />
    </Screen>
  );
}
