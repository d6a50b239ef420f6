import { useTranslation } from 'react-i18next';
import { useProvider } from '../../provider/providerResources';
import { AppText } from '../ui/AppText';
import { HelpBubble } from './HelpBubble';
import { ReplyOption } from './ReplyOption';

const EXAMPLE_TOPICS = ['printer', 'wifi', 'password', 'phishing'];

/** With `onAsk(question)`, it offers common questions. */
export function BotGreeting({ onAsk }) {
  const { t } = useTranslation();
  const { data } = useProvider();
  const questions = EXAMPLE_TOPICS.map((topic) => t(`help.examples.${topic}`));
  return (
    <HelpBubble senderName={t('help.botName')}>
      <AppText variant="bodyLarge">{t('help.greeting')}</AppText>
      {onAsk &&
        questions.map((question) => (
          <ReplyOption key={question} label={question} onPress={() => onAsk(question)} />
        ))}
      {onAsk && data && (
        <AppText variant="bodySmall" tone="neutral">
          {t(data.provider?.isStaffed ? 'help.staffedHint' : 'help.unstaffedHint')}
        </AppText>
      )}
    </HelpBubble>
  );
}
