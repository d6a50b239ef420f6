import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HelpChatDetail } from '../../../../src/components/help/HelpChatDetail';
import { Screen } from '../../../../src/components/ui/Screen';

export default function HelpChatDetailScreen() {
  const { t } = useTranslation();
  const { helpChatId } = useLocalSearchParams();
  return (
    <Screen title={t('help.title')} isFullWidth>
      <HelpChatDetail key={helpChatId} chatId={helpChatId} />
    </Screen>
  );
}
