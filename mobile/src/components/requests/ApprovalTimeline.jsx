import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { Panel } from '../ui/Panel';
import { Timeline } from '../ui/Timeline';

const STEP_MARKERS = {
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  current: { icon: 'clock-outline', tone: 'warning' },
  upcoming: { icon: 'dots-horizontal', tone: 'neutral' },
  notReached: { icon: 'minus', tone: 'neutral' },
};

function getStepState(request, step) {
  if (step.decision !== 'waiting') return step.decision;
  if (request.status !== 'pending') return 'notReached';
  return step.order === request.currentStep ? 'current' : 'upcoming';
}

export function ApprovalTimeline({ request }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const addTime = (label, at) =>
    at ? `${label} · ${formatInstant(at, 'dateTime', request.timeZone)}` : label;

  function toEntry(step) {
    const state = getStepState(request, step);
    const isSelfApproval = step.approverId === request.requesterId;
    return {
      ...STEP_MARKERS[state],
      key: step.order,
      title: isSelfApproval ? t('requests.selfApprover', { name: step.approverName }) : step.approverName,
      caption: addTime(t(`requests.stepStates.${state}`), step.at),
      text: step.comment,
    };
  }

  const submission = {
    key: 'submitted',
    icon: 'send-outline',
    tone: 'primary',
    title: request.requesterName,
    caption: addTime(t('requests.submitted'), request.createdAt),
  };
  return (
    <Panel title={t('requests.timeline')}>
      <Timeline entries={[submission, ...request.steps.map(toEntry)]} />
    </Panel>
  );
}
