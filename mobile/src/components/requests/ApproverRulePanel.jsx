import { MAX_APPROVER_COUNT } from '@daybench/rules/requests/approvalSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '../people/PeoplePicker';
import { ListRow } from '../ui/ListRow';
import { MenuButton } from '../ui/MenuButton';
import { Panel } from '../ui/Panel';
import { ApproverRuleStepRow } from './ApproverRuleStepRow';

/** The set chain of one request type. `onChange` receives the whole new array of steps. */
export function ApproverRulePanel({ type, steps, disabled, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const title = t(`requestTypes.${type}`);
  const addItems = [
    { label: t('approverRules.namedPerson'), icon: 'account-outline', onPress: () => setIsPicking(true) },
    steps.every((step) => step.kind !== 'departmentHead') && {
      label: t('approverRules.departmentHead'),
      icon: 'account-tie-outline',
      onPress: () => onChange([...steps, { kind: 'departmentHead' }]),
    },
  ];
  const addButton = steps.length < MAX_APPROVER_COUNT && (
    <MenuButton
      icon="plus"
      tone="primary"
      label={t('approverRules.addStep', { type: title })}
      items={addItems}
      disabled={disabled}
    />
  );
  const moveStepUp = (index) =>
    onChange([...steps.slice(0, index - 1), steps[index], steps[index - 1], ...steps.slice(index + 1)]);

  return (
    <>
      <Panel isList title={title} action={addButton}>
        {steps.length === 0 && (
          <ListRow tone="neutral" icon="account-question-outline" title={t('approverRules.requesterPicks')} />
        )}
        {steps.map((step, index) => (
          <ApproverRuleStepRow
            key={step.userId ?? step.kind}
            step={step}
            order={index + 1}
            disabled={disabled}
            onMoveUp={() => moveStepUp(index)}
            onRemove={() => onChange(steps.filter((other) => other !== step))}
          />
        ))}
      </Panel>
      {isPicking && (
        <PeoplePicker
          title={t('approverRules.addStep', { type: title })}
          maxCount={1}
          excludedIds={steps.map((step) => step.userId)}
          onConfirm={([{ userId }]) => onChange([...steps, { kind: 'member', userId }])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
