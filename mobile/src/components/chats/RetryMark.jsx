import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useMessenger } from '../../chats/useMessenger';
import { useServices } from '../../services/servicesContext';
import { FooterAction } from './FooterAction';

export function RetryMark({ chatId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { realtime } = useServices();
  const { queue } = useMessenger();

  function retrySending() {
    realtime.checkConnection();
    queue.retryChat(chatId);
  }

  return (
    <FooterAction icon="alert-circle" label={t('common.retry')} color={colors.error} onPress={retrySending} />
  );
}
