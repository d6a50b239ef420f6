import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';

const SECONDARY_ACTIONS = {
  todo: { labelKey: 'tasks.start', nextStatus: 'doing' },
  doing: { labelKey: 'tasks.pause', nextStatus: 'todo' },
  done: { labelKey: 'tasks.reopen', nextStatus: 'todo' },
};

export function TaskStatusActions({ status, isBusy, onChange }) {
  const { t } = useTranslation();
  const { labelKey, nextStatus } = SECONDARY_ACTIONS[status];
  return (
    <Row minItemWidth={150}>
      <ActionButton
        variant="secondary"
        label={t(labelKey)}
        disabled={isBusy}
        onPress={() => onChange(nextStatus)}
      />
      {status !== 'done' && (
        <ActionButton
          icon="check"
          label={t('tasks.complete')}
          disabled={isBusy}
          onPress={() => onChange('done')}
        />
      )}
    </Row>
  );
}
