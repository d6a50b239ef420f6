import { isTaskOverdue } from '@daybench/rules/tasks/taskRules';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { useDayFormatter } from '../../schedule/useDayFormatter';
import { useCurrentUser } from '../../session/sessionStore';
import { TASK_STATUS_APPEARANCE } from '../../tasks/taskAppearance';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { IconText } from '../ui/IconText';
import { StatusTag } from '../ui/StatusTag';
import { Touchable } from '../ui/Touchable';

export function TaskRow({ task, isSelected, onPress, onToggle }) {
  const { t } = useFormatter();
  const { tones } = useTheme();
  const user = useCurrentUser();
  const { now, formatDayAndTime } = useDayFormatter();
  const { title, status, due, checklist } = task;
  const isDone = status === 'done';
  const isOverdue = isTaskOverdue(task, now);
  const doneCount = checklist.filter((item) => item.isDone).length;

  return (
    <View style={[styles.row, isSelected && { backgroundColor: tones.primary.tint }]}>
      <View style={styles.checkbox}>
        <IconAction
          role="checkbox"
          aria-checked={isDone}
          label={title}
          onPress={onToggle}
          {...TASK_STATUS_APPEARANCE[status]}
        />
      </View>
      <Touchable onPress={() => onPress()} style={styles.body}>
        <AppText
          variant="bodyLarge"
          tone={isDone ? 'neutral' : undefined}
          numberOfLines={2}
          style={isDone && styles.doneTitle}
        >
          {title}
        </AppText>
        <View style={styles.facts}>
          {isOverdue && <StatusTag tone="error" label={t('tasks.overdue')} />}
          {status === 'doing' && <StatusTag tone="primary" label={t('tasks.statuses.doing')} />}
          {due !== null && !isDone && (
            <IconText
              icon="flag-outline"
              text={formatDayAndTime(due)}
              tone={isOverdue ? 'error' : 'neutral'}
            />
          )}
          {checklist.length > 0 && (
            <IconText icon="format-list-checks" text={`${doneCount}/${checklist.length}`} />
          )}
          {task.assigneeId !== user.id && <IconText icon="account-outline" text={task.assigneeName} />}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { paddingHorizontal: SPACING.xs, paddingTop: 3 },
  body: {
    flex: 1,
    gap: SPACING.xs,
    paddingTop: 14,
    paddingBottom: 12,
    paddingRight: SPACING.md,
    backgroundColor: 'transparent',
  },
  doneTitle: { textDecorationLine: 'line-through' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: SPACING.xs },
});
