import { addDaysToDate } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../navigation/useIsWide';
import { ClockInCard } from '../attendance/ClockInCard';
import { AgendaPanel } from '../schedule/AgendaPanel';
import { Columns } from '../ui/Columns';
import { AttentionCards } from './AttentionCards';
import { ModuleTiles } from './ModuleTiles';
import { NextTasksPanel } from './NextTasksPanel';
import { SetupCard } from './SetupCard';

const MAX_AGENDA_ROW_COUNT = 4;

/** One column on a phone. A wide screen has two, and room for tomorrow and the next tasks. */
export function WorkbenchCards({ workbench, today }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { attendance, missingPunch, schedule, nextTasks, setup } = workbench;

  function renderAgenda(title, date) {
    return <AgendaPanel title={title} entries={schedule} date={date} maxRowCount={MAX_AGENDA_ROW_COUNT} />;
  }

  return (
    <Columns
      left={
        <>
          <ClockInCard attendance={attendance} missingPunch={missingPunch} />
          {!isWide && <AttentionCards workbench={workbench} />}
          {setup && <SetupCard progress={setup} />}
          {renderAgenda(t('workbench.todaySchedule'), today)}
          {isWide && renderAgenda(t('schedule.tomorrow'), addDaysToDate(today, 1))}
        </>
      }
      right={
        <>
          {isWide && <AttentionCards workbench={workbench} />}
          <ModuleTiles />
          {isWide && <NextTasksPanel tasks={nextTasks} />}
        </>
      }
    />
  );
}
