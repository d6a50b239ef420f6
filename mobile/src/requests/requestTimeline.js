const MARKERS = {
  submitted: { icon: 'send-outline', tone: 'primary' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  current: { icon: 'clock-outline', tone: 'warning' },
  upcoming: { icon: 'dots-horizontal', tone: 'neutral' },
  notReached: { icon: 'minus', tone: 'neutral' },
  reassigned: { icon: 'account-switch-outline', tone: 'secondary' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  voided: { icon: 'cancel', tone: 'error' },
  reimbursed: { icon: 'cash-check', tone: 'primary' },
};

function getStepState(request, step) {
  if (step.decision !== 'waiting') return step.decision;
  if (request.status !== 'pending') return 'notReached';
  return step.order === request.currentStep ? 'current' : 'upcoming';
}

/** Returns the entries of a <Timeline>: what has happened, oldest first, and then the waiting steps. */
export function listTimelineEntries(request, { t, formatInstant, impliedYear }) {
  function createEntry(state, { at, values, ...entry }) {
    const label = t(`requests.timelineStates.${state}`, values);
    const style = at?.startsWith(`${impliedYear}-`) ? 'dateTime' : 'dateTimeWithYear';
    return {
      ...MARKERS[state],
      ...entry,
      at,
      caption: at ? `${label} · ${formatInstant(at, style, request.timeZone)}` : label,
    };
  }

  const submission = createEntry('submitted', {
    key: 'submitted',
    title: request.requesterName,
    at: request.submittedAt,
  });
  const stepEntries = request.steps.map((step) =>
    createEntry(getStepState(request, step), {
      key: `step-${step.order}`,
      title:
        step.approverId === request.requesterId
          ? t('requests.selfApprover', { name: step.approverName })
          : step.approverName,
      text: step.comment,
      at: step.at,
      step,
    }),
  );
  const logEntries = request.log.map(({ kind, actorName, fromName, toName, comment, at }, index) =>
    createEntry(kind, {
      key: `log-${index}`,
      title: actorName,
      text: comment,
      at,
      values: { fromName, toName },
    }),
  );
  const pastEntries = [...stepEntries.filter(({ at }) => at), ...logEntries].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
  return [submission, ...pastEntries, ...stepEntries.filter(({ at }) => !at)];
}
