import { DIAGNOSIS_ANSWERS } from '@daybench/rules/help/helpSchemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Panel } from '../ui/Panel';
import { StepContent } from './StepContent';

export function QuestionStep({ articles, answers, onChange, onNext, onPrevious }) {
  const { t } = useTranslation();
  const options = DIAGNOSIS_ANSWERS.map((value) => ({ value, label: t(`help.answers.${value}`) }));
  return (
    <StepContent
      title={t('diagnosis.questionTitle')}
      hint={t('diagnosis.questionHint')}
      mainAction={{ label: t('diagnosis.showResult'), onPress: onNext }}
      onPrevious={onPrevious}
    >
      {articles.map((article) => (
        <Panel key={article.id} title={article.title}>
          <AppText tone="neutral">{article.symptoms}</AppText>
          {article.causes.map(({ id, question }) => (
            <ChoiceChips
              key={id}
              label={question}
              options={options}
              value={answers[id]}
              onChange={(answer) => onChange({ answers: { ...answers, [id]: answer } })}
            />
          ))}
        </Panel>
      ))}
    </StepContent>
  );
}
