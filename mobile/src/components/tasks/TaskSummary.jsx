import { isTaskOverdue } from '@daybench/rules/tasks/taskRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayFormatter } from '../../schedule/useDayFormatter';
import { TASK_STATUS_APPEARANCE } from '../../tasks/taskAppearance';
import { SPACING } from '../../theme/tokens';
import { AttachmentList } from '../files/AttachmentList';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';
import { MenuButton } from '../ui/MenuButton';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function TaskSummary({ task, menuItems }) {
  const { t } = useTranslation();
  const { now, formatDayAndTime } = useDayFormatter();
  return (
    <Panel>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" aria-level={2} variant="titleLarge" selectable>
            {task.title}
          </AppText>
          <Row>
            <StatusTag
              tone={TASK_STATUS_APPEARANCE[task.status].tone}
              label={t(`tasks.statuses.${task.status}`)}
            />
            {isTaskOverdue(task, now) && <StatusTag tone="error" label={t('tasks.overdue')} />}
          </Row>
        </View>
        <View style={styles.menu}>
          <MenuButton items={menuItems} />
        </View>
      </View>
      <Row minItemWidth={156}>
        <DetailItem label={t('tasks.fields.assignee')}>
          <View style={styles.person}>
            <NameAvatar name={task.assigneeName} avatarUrl={task.assigneeAvatarUrl} size={22} />
            <AppText variant="bodyLarge" style={styles.name}>
              {task.assigneeName}
            </AppText>
          </View>
        </DetailItem>
        <DetailItem
          label={t('tasks.fields.due')}
          value={task.due ? formatDayAndTime(task.due) : t('tasks.noDueDate')}
        />
      </Row>
      {task.description !== '' && (
        <DetailItem label={t('tasks.fields.description')} value={task.description} />
      )}
      {task.files.length > 0 && (
        <DetailItem label={t('files.attachments')}>
          <AttachmentList files={task.files} />
        </DetailItem>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  heading: { flex: 1, gap: SPACING.sm },
  menu: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  person: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
});
