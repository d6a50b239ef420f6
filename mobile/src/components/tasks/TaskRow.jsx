import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';

const STATUS_TONES = { todo: 'neutral', doing: 'primary', done: 'success' };

export function TaskRow({ task }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  return (
    <ListRow
      title={task.title}
      subtitle={[task.assigneeName, task.due && formatInstant(task.due, 'date')].filter(Boolean).join(' · ')}
      trailing={<StatusChip tone={STATUS_TONES[task.status]} label={t(`tasks.statuses.${task.status}`)} />}
    />
  );
}
