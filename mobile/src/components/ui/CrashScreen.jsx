import { useTranslation } from 'react-i18next';
import { InputProvider } from '../../device/InputProvider';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <InputProvider>
      <Screen title={t('common.crashTitle')} hasBackButton={false}>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            message={t('common.crashMessage')}
            actionLabel={t('common.retry')}
            onAction={onRetry}
          />
        </ScrollContent>
      </Screen>
    </InputProvider>
  );
}
