import { addDaysToDate } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../navigation/useIsWide';
import { SPACING } from '../../theme/tokens';
import { ClockInCard } from '../attendance/ClockInCard';
import { AgendaPanel } from '../schedule/AgendaPanel';
import { AttentionCards } from './AttentionCards';
import { ModuleTiles } from './ModuleTiles';
import { NextTasksPanel } from './NextTasksPanel';
import { SetupCard } from './SetupCard';

const MAX_AGENDA_ROW_COUNT = 4;

/** One column on a phone. A wide screen has two, and room for tomorrow and the next tasks. */
export function WorkbenchCards({ workbench, today }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { attendance, schedule, nextTasks, setup } = workbench;
  const clockInCard = <ClockInCard attendance={attendance} />;
  const setupCard = setup && <SetupCard progress={setup} />;
  const attentionCards = <AttentionCards workbench={workbench} />;
  const todayPanel = (
    <AgendaPanel
      title={t('workbench.todaySchedule')}
      entries={schedule}
      date={today}
      maxRowCount={MAX_AGENDA_ROW_COUNT}
    />
  );

  if (!isWide) {
    return (
      <>
        {clockInCard}
        {attentionCards}
        {setupCard}
        {todayPanel}
        <ModuleTiles />
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        {clockInCard}
        {setupCard}
        {todayPanel}
        <AgendaPanel
          title={t('schedule.tomorrow')}
          entries={schedule}
          date={addDaysToDate(today, 1)}
          maxRowCount={MAX_AGENDA_ROW_COUNT}
        />
      </View>
      <View style={styles.column}>
        {attentionCards}
        <ModuleTiles />
        <NextTasksPanel tasks={nextTasks} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, gap: SPACING.md },
});
