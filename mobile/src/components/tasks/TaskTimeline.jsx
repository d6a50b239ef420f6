import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { useDayFormatter } from '../../schedule/useDayFormatter';
import { TASK_STATUS_APPEARANCE } from '../../tasks/taskAppearance';
import { ActionButton } from '../ui/ActionButton';
import { Timeline } from '../ui/Timeline';

const APPEARANCE_BY_KIND = {
  created: { icon: 'plus' },
  comment: { icon: 'comment-outline', tone: 'primary' },
  assigned: { icon: 'account-arrow-right-outline' },
  due: { icon: 'flag-outline' },
  edited: { icon: 'pencil-outline' },
  checked: { icon: 'checkbox-marked-outline' },
  unchecked: { icon: 'checkbox-blank-outline' },
};

/** `activity` is the resource of useTaskActivity, whose items are newest first. */
export function TaskTimeline({ task, activity }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { formatDayAndTime } = useDayFormatter();
  const creation = { id: task.id, kind: 'created', actorName: task.creatorName, at: task.createdAt };
  const entries = activity.hasMore ? activity.items : [...activity.items, creation];

  function describeEntry({ kind, value, actorName: name }) {
    if (kind === 'comment') return name;
    if (kind === 'status') return t(`tasks.history.${value}`, { name });
    if (kind !== 'due') return t(`tasks.history.${kind}`, { name, value });
    if (!value) return t('tasks.history.dueRemoved', { name });
    return t('tasks.history.due', { name, value: formatInstant(value, 'dateTimeWithYear') });
  }

  function toTimelineEntry(entry) {
    return {
      key: entry.id,
      title: describeEntry(entry),
      caption: formatDayAndTime(entry.at),
      text: entry.comment,
      ...(entry.kind === 'status' ? TASK_STATUS_APPEARANCE[entry.value] : APPEARANCE_BY_KIND[entry.kind]),
    };
  }

  return (
    <>
      {activity.hasMore && (
        <ActionButton variant="text" label={t('tasks.showEarlier')} onPress={activity.loadMore} />
      )}
      <Timeline entries={entries.map(toTimelineEntry).reverse()} />
    </>
  );
}
