import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../src/components/ui/EmptyState';
import { Screen } from '../src/components/ui/Screen';
import { ScrollContent } from '../src/components/ui/ScrollContent';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFoundTitle')}>
      <ScrollContent>
        <EmptyState
          icon="map-marker-question-outline"
          message={t('common.notFoundMessage')}
          actionLabel={t('common.goHome')}
          onAction={() => router.replace('/')}
        />
      </ScrollContent>
    </Screen>
  );
}
