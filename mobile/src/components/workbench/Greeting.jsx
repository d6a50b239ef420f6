import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { useCurrentUser } from '../../session/sessionStore';
import { AppText } from '../ui/AppText';

export function Greeting({ today }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { name } = useCurrentUser();
  return (
    <View>
      <AppText variant="headlineSmall">{t('workbench.greeting', { name })}</AppText>
      <AppText tone="neutral">{formatDate(today, 'longDate')}</AppText>
    </View>
  );
}
