import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryStep } from '../../../src/components/diagnosis/CategoryStep';
import { DiagnosisResult } from '../../../src/components/diagnosis/DiagnosisResult';
import { QuestionStep } from '../../../src/components/diagnosis/QuestionStep';
import { SymptomStep } from '../../../src/components/diagnosis/SymptomStep';
import { Screen } from '../../../src/components/ui/Screen';
import { useBackButton } from '../../../src/navigation/useBackButton';

const STEPS = [CategoryStep, SymptomStep, QuestionStep, DiagnosisResult];

export default function DiagnoseScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const [questionnaire, setQuestionnaire] = useState({ category: null, articles: [], answers: {} });
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackButton(showPreviousStep, isFocused && stepIndex > 0);
  const Step = STEPS[stepIndex];

  return (
    <Screen
      title={t('diagnosis.title')}
      subtitle={t('diagnosis.progress', { step: stepIndex + 1, total: STEPS.length })}
    >
      <Step
        {...questionnaire}
        onChange={(changes) => setQuestionnaire({ ...questionnaire, ...changes })}
        onNext={() => setStepIndex(stepIndex + 1)}
        onPrevious={showPreviousStep}
      />
    </Screen>
  );
}
