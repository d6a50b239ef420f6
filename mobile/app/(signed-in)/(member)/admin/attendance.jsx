import { monthSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { dateSchema } from '@daybench/rules/commonSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnterpriseDate } from '../../../../src/attendance/useEnterpriseDate';
import { DailyBoard } from '../../../../src/components/attendance/DailyBoard';
import { MonthlySheet } from '../../../../src/components/attendance/MonthlySheet';
import { MenuButton } from '../../../../src/components/ui/MenuButton';
import { Screen } from '../../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../../src/components/ui/SegmentedTabs';

const VIEWS = ['board', 'sheet'];
const RULE_SCREENS = [
  { path: '/admin/office', icon: 'map-marker-outline', labelKey: 'office.title' },
  { path: '/admin/hours', icon: 'clock-outline', labelKey: 'hours.title' },
  { path: '/admin/calendar', icon: 'calendar-month-outline', labelKey: 'workCalendar.title' },
  { path: '/admin/shifts', icon: 'account-clock-outline', labelKey: 'shifts.title' },
];

/** Opens on the board of today or of the `date` parameter, or on the sheet of the `month` parameter. */
export default function EnterpriseAttendanceScreen() {
  const { t } = useTranslation();
  const today = useEnterpriseDate();
  const params = useLocalSearchParams();
  const [view, setView] = useState(params.month ? 'sheet' : 'board');
  const [month, setMonth] = useState(monthSchema.safeParse(params.month).data ?? today.slice(0, 7));
  const [chosenDate, setChosenDate] = useState(dateSchema.safeParse(params.date).data);

  function openBoard(date) {
    setChosenDate(date);
    setView('board');
  }

  const ruleItems = RULE_SCREENS.map(({ path, icon, labelKey }) => ({
    icon,
    label: t(labelKey),
    onPress: () => router.push(path),
  }));

  return (
    <Screen
      isFullWidth
      title={t('attendance.title')}
      actions={<MenuButton icon="cog-outline" label={t('attendance.rules')} items={ruleItems} />}
    >
      <SegmentedTabs
        options={VIEWS.map((value) => ({ value, label: t(`attendance.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'board' ? (
        <DailyBoard date={chosenDate ?? today} today={today} onDateChange={setChosenDate} />
      ) : (
        <MonthlySheet month={month} onMonthChange={setMonth} onSelectDate={openBoard} />
      )}
    </Screen>
  );
}
