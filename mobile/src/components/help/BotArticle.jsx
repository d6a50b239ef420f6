import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { StepList } from './StepList';

export function BotArticle({ article, onFeedback }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="titleMedium">{article.title}</AppText>
      {article.isUrgent && <Notice tone="warning" message={t('help.urgent')} />}
      <StepList steps={article.steps} />
      <AppText variant="bodySmall" tone="neutral">
        {t(`help.escalation.${article.mode}`)}
      </AppText>
      {onFeedback && (
        <>
          <AppText variant="labelLarge">{t('help.didItHelp')}</AppText>
          <Row minItemWidth={80}>
            <ActionButton
              variant="secondary"
              icon="thumb-up-outline"
              label={t('help.answers.yes')}
              onPress={() => onFeedback(true)}
            />
            <ActionButton
              variant="secondary"
              icon="thumb-down-outline"
              label={t('help.answers.no')}
              onPress={() => onFeedback(false)}
            />
          </Row>
        </>
      )}
    </>
  );
}
