import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { BotArticle } from './BotArticle';
import { HelpBubble } from './HelpBubble';
import { HelpEvent } from './HelpEvent';
import { ReplyOption } from './ReplyOption';

/** `onChoose(articleId)` and `onFeedback(isHelpful)` are set while the bot accepts them. */
export function HelpMessage({ message, viewerSide, onChoose, onFeedback }) {
  const { t } = useTranslation();
  const { sender, kind, body, articles, sentAt } = message;
  if (sender === 'system') return <HelpEvent text={t(`help.events.${viewerSide}.${kind}`)} />;

  const senderName = sender === 'bot' ? t('help.botName') : message.senderName;
  const answer = kind === 'article' && articles[0];
  const choices = articles.filter((article) => article !== answer && (onChoose || !answer));
  return (
    <HelpBubble isOwn={sender === viewerSide} senderName={sender !== 'user' && senderName} sentAt={sentAt}>
      {answer ? (
        <BotArticle article={answer} onFeedback={onFeedback} />
      ) : (
        <AppText variant="bodyLarge" selectable>
          {body ?? t(`help.messages.${kind}`)}
        </AppText>
      )}
      {answer && choices.length > 0 && <AppText tone="neutral">{t('help.otherChoices')}</AppText>}
      {choices.map(({ id, title }) => (
        <ReplyOption key={id} label={title} onPress={onChoose && (() => onChoose(id))} />
      ))}
    </HelpBubble>
  );
}
