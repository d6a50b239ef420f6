import { useTranslation } from 'react-i18next';
import { MessageScreen } from './MessageScreen';

/** Takes the place of a screen that threw. `retry` renders that screen again. */
export function ScreenFailure({ retry, hasBackButton }) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      title={t('common.crashTitle')}
      hasBackButton={hasBackButton}
      icon="alert-circle-outline"
      message={t('common.crashMessage')}
      actionLabel={t('common.retry')}
      onAction={retry}
    />
  );
}
