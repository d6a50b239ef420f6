import { dateSchema } from '@daybench/rules/commonSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayView } from '../../../src/components/schedule/DayView';
import { MonthView } from '../../../src/components/schedule/MonthView';
import { ActionButton } from '../../../src/components/ui/ActionButton';
import { IconAction } from '../../../src/components/ui/IconAction';
import { Screen } from '../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../src/components/ui/SegmentedTabs';
import { SplitView } from '../../../src/components/ui/SplitView';
import { useIsWide } from '../../../src/navigation/useIsWide';
import { useMonthSchedule } from '../../../src/schedule/scheduleResources';
import { useDayFormatter } from '../../../src/schedule/useDayFormatter';

const VIEWS = ['month', 'day'];

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const isWide = useIsWide();
  const { today } = useDayFormatter();
  const [view, setView] = useState(params.view === 'day' ? 'day' : 'month');
  // Null follows today, also across midnight.
  const [selectedDate, setSelectedDate] = useState(dateSchema.safeParse(params.date).data ?? null);
  const date = selectedDate ?? today;
  const schedule = useMonthSchedule(date.slice(0, 7));

  const monthView = <MonthView schedule={schedule} date={date} today={today} onSelect={setSelectedDate} />;
  const dayView = <DayView schedule={schedule} date={date} onSelect={setSelectedDate} />;
  const actions = (
    <>
      {date !== today && (
        <ActionButton variant="text" label={t('common.today')} onPress={() => setSelectedDate(null)} />
      )}
      <IconAction
        isFilled
        icon="plus"
        label={t('events.new')}
        onPress={() => router.push(`/events/new?date=${date}`)}
      />
    </>
  );

  return (
    <Screen isFullWidth title={t('schedule.title')} actions={actions}>
      {isWide ? (
        <SplitView list={monthView} detail={dayView} />
      ) : (
        <>
          <SegmentedTabs
            options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'month' ? monthView : dayView}
        </>
      )}
    </Screen>
  );
}
