import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RequestDetail } from '../../../../src/components/requests/RequestDetail';
import { Screen } from '../../../../src/components/ui/Screen';

export default function RequestScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams();
  return (
    <Screen title={t('requests.detailTitle')}>
      <RequestDetail requestId={requestId} />
    </Screen>
  );
}
