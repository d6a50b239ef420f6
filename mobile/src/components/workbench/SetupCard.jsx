import { SETUP_STEPS } from '@daybench/rules/workbench/workbenchSchemas';
import { useTranslation } from 'react-i18next';
import { confirmSetupStep } from '../../api/workbenchApi';
import { useSubmit } from '../../data/useSubmit';
import { useEnterprise } from '../../session/sessionStore';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { SubmitError } from '../ui/SubmitError';
import { SetupStepRow } from './SetupStepRow';

/** `progress` maps each step to whether it is done. The card shows until all are. */
export function SetupCard({ progress }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const confirmation = useSubmit((step) => confirmSetupStep(enterprise.id, step));
  const pendingSteps = SETUP_STEPS.filter((step) => !progress[step]);
  if (pendingSteps.length === 0) return null;

  const doneCount = SETUP_STEPS.length - pendingSteps.length;
  const progressText = t('workbench.setup.progress', { done: doneCount, total: SETUP_STEPS.length });
  return (
    <>
      <Panel
        isList
        title={t('workbench.setup.title')}
        action={<StatusTag tone="primary" label={progressText} />}
      >
        {pendingSteps.map((step) => (
          <SetupStepRow
            key={step}
            step={step}

            onKeepDefault={() => confirmation.submit(step)}
          />
        ))}
      </Panel>
      <SubmitError submission={confirmation} />
    </>
  );
}
