import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../session/serverClock';
import { useCurrentUser } from '../../session/sessionStore';
import { AppText } from '../ui/AppText';

export function Greeting() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { name } = useCurrentUser();
  const now = useNow();
  return (
    <View>
      <AppText variant="headlineSmall">{t('workbench.greeting', { name })}</AppText>
      <AppText tone="neutral">{formatInstant(now, 'longDate')}</AppText>
    </View>
  );
}
