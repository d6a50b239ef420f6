import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <KeyboardProvider>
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
    </KeyboardProvider>
  );
}
