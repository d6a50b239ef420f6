import { MAX_SYMPTOM_COUNT } from '@daybench/rules/help/helpSchemas';
import { useTranslation } from 'react-i18next';
import { useHelpArticles } from '../../help/helpResources';
import { openTicketForm } from '../../tickets/openTicketForm';
import { Notice } from '../ui/Notice';
import { OptionRow } from '../ui/OptionRow';
import { Panel } from '../ui/Panel';
import { ResourceView } from '../ui/ResourceView';
import { StepContent } from './StepContent';

export function SymptomStep({ category, articles, onChange, onNext, onPrevious }) {
  const { t } = useTranslation();
  const resource = useHelpArticles(category);

  function renderSymptom(article) {
    const otherArticles = articles.filter(({ id }) => id !== article.id);
    const isChecked = otherArticles.length < articles.length;
    return (
      <OptionRow
        key={article.id}
        role="checkbox"
        title={article.title}
        isChecked={isChecked}
        disabled={otherArticles.length >= MAX_SYMPTOM_COUNT}
        onPress={() => onChange({ articles: isChecked ? otherArticles : [...articles, article] })}
      />
    );
  }

  return (
    <StepContent
      title={t('diagnosis.symptomTitle')}
      hint={t('diagnosis.symptomHint', { limit: MAX_SYMPTOM_COUNT })}
      mainAction={{ label: t('common.continue'), disabled: articles.length === 0, onPress: onNext }}
      onPrevious={onPrevious}
    >
      <ResourceView resource={resource}>
        {({ items }) => <Panel isList>{items.map(renderSymptom)}</Panel>}
      </ResourceView>
      <Notice
        message={t('diagnosis.notListed')}
        actionLabel={t('tickets.new')}
        onAction={() => openTicketForm({ device: t(`helpCategories.${category}`) })}
      />
    </StepContent>
  );
}
