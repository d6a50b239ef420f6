import { buildDiagnosis } from '@daybench/rules/help/diagnosis';
import { useTranslation } from 'react-i18next';
import { useOwnDevice } from '../../devices/deviceResources';
import { describeCauseReason, describeDiagnosedProblem } from '../../help/diagnosisText';
import { openTicketForm } from '../../tickets/openTicketForm';
import { StepList } from '../help/StepList';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { StepContent } from './StepContent';

const MAX_SHOWN_CAUSE_COUNT = 4;
const MODE_ICONS = { remote: 'remote-desktop', onsite: 'account-wrench-outline' };
const LIKELIHOOD_TONES = { likely: 'success', possible: 'primary', unlikely: 'neutral' };

export function DiagnosisResult({ category, articles, answers, onPrevious }) {
  const { t } = useTranslation();
  const { causes, mode, isUrgent } = buildDiagnosis(articles, answers);
  const ownDevice = useOwnDevice(category);
  const device = ownDevice?.name ?? t(`helpCategories.${category}`);
  const createTicket = () =>
    openTicketForm({
      device,
      deviceId: ownDevice?.id,
      mode,
      problem: describeDiagnosedProblem(articles, causes, t),
    });

  return (
    <StepContent
      title={t('diagnosis.resultTitle')}
      hint={articles.map(({ title }) => title).join(' · ')}
      mainAction={{ label: t('help.createTicket'), onPress: createTicket }}
      onPrevious={onPrevious}
    >
      {isUrgent && <Notice tone="warning" message={t('help.urgent')} />}
      <Panel isList title={t('diagnosis.causes')}>
        {causes.slice(0, MAX_SHOWN_CAUSE_COUNT).map((cause) => (
          <ListRow key={cause.id} title={cause.name} subtitle={describeCauseReason(cause, t)}>
            <StatusTag
              label={t(`diagnosis.likelihoods.${cause.likelihood}`)}
              tone={LIKELIHOOD_TONES[cause.likelihood]}
            />
          </ListRow>
        ))}
      </Panel>
      {articles.map(({ id, title, steps }) => (
        <Panel
          key={id}
          title={articles.length > 1 ? t('diagnosis.stepsFor', { title }) : t('diagnosis.steps')}
        >
          <StepList steps={steps} />
        </Panel>
      ))}
      <Panel isList title={t('diagnosis.suggestedMode')}>
        <ListRow
          title={t(`tickets.modes.${mode}`)}
          subtitle={t(`help.escalation.${mode}`)}
          leading={<IconTile icon={MODE_ICONS[mode]} />}
        />
      </Panel>
    </StepContent>
  );
}
