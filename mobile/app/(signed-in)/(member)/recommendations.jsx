import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RecommendationCard } from '../../../src/components/recommendations/RecommendationCard';
import { ResourceList } from '../../../src/components/ui/ResourceList';
import { Screen } from '../../../src/components/ui/Screen';
import { useRecommendations } from '../../../src/recommendations/useRecommendations';

export default function RecommendationsScreen() {
  const { t } = useTranslation();
  const recommendations = useRecommendations();
  return (
    <Screen title={t('recommendations.title')}>
      <ResourceList
        resource={recommendations}
        renderItem={(recommendation) => (
          <RecommendationCard key={recommendation.id} recommendation={recommendation} />
        )}
        empty={{
          icon: 'lightbulb-on-outline',
          message: t('recommendations.empty'),
          actionLabel: t('recommendations.viewDevices'),
          onAction: () => router.push('/devices'),
        }}
      />
    </Screen>
  );
}
