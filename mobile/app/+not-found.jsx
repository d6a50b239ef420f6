import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../src/components/ui/MessageScreen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      title={t('common.notFoundTitle')}
      icon="map-marker-question-outline"
      message={t('common.notFoundMessage')}
      actionLabel={t('common.goHome')}
      onAction={() => router.replace('/')}
    />
  );
}
