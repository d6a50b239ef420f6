import { getIsoWeekday } from '@daybench/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkSchedule } from '../../../../src/attendance/attendanceResources';
import { useEnterpriseDate } from '../../../../src/attendance/useEnterpriseDate';
import { CalendarDayDialog } from '../../../../src/components/attendance/CalendarDayDialog';
import { Legend } from '../../../../src/components/attendance/Legend';
import { AppText } from '../../../../src/components/ui/AppText';
import { Icon } from '../../../../src/components/ui/Icon';
import { IconTile } from '../../../../src/components/ui/IconTile';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { MonthGrid } from '../../../../src/components/ui/MonthGrid';
import { MonthSwitcher } from '../../../../src/components/ui/MonthSwitcher';
import { Panel } from '../../../../src/components/ui/Panel';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useFormatter } from '../../../../src/i18n/useFormatter';
import { useEnterprise } from '../../../../src/session/sessionStore';

const DAY_STYLES = {
  usual: { icon: 'circle-medium', labelKey: 'workCalendar.usualWorkingDay' },
  off: { icon: 'beach', tone: 'success', labelKey: 'workCalendar.options.off' },
  working: { icon: 'briefcase-outline', tone: 'primary', labelKey: 'workCalendar.options.working' },
};

export default function WorkCalendarScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { weekdays } = useEnterprise();
  const today = useEnterpriseDate();
  const schedule = useWorkSchedule();
  const [month, setMonth] = useState(today.slice(0, 7));
  const [editedDate, setEditedDate] = useState(null);
  const calendar = schedule.data?.calendar ?? {};
  const year = month.slice(0, 4);
  const markedDates = Object.keys(calendar).filter((date) => date.startsWith(year));

  function findDayStyle(date) {
    if (date in calendar) return calendar[date] ? DAY_STYLES.working : DAY_STYLES.off;
    return weekdays.includes(getIsoWeekday(date)) ? DAY_STYLES.usual : null;
  }

  function describeDay(date) {
    const style = findDayStyle(date);
    if (!style) return { tone: 'neutral', label: t('attendance.statuses.rest') };
    return {
      tone: style.tone,
      label: t(style.labelKey),
      marker: <Icon name={style.icon} tone={style.tone} size={14} />,
    };
  }

  function renderMarkedDate(date) {
    const { icon, tone, labelKey } = findDayStyle(date);
    return (
      <ListRow
        key={date}
        leading={<IconTile icon={icon} tone={tone} />}
        title={formatDate(date, 'longDate')}
        subtitle={t(labelKey)}
        onPress={() => setEditedDate(date)}
      />
    );
  }

  return (
    <Screen title={t('workCalendar.title')}>
      <ResourceContent resource={schedule}>
        {() => (
          <ScrollContent onRefresh={schedule.reload}>
            <AppText tone="neutral">{t('workCalendar.hint')}</AppText>
            <Panel>
              <MonthSwitcher month={month} onChange={setMonth} />
              <MonthGrid
                month={month}
                today={today}
                selectedDate={editedDate}
                describeDay={describeDay}
                onSelect={setEditedDate}
              />
              <Legend
                entries={Object.values(DAY_STYLES).map((style) => ({ ...style, label: t(style.labelKey) }))}
              />
            </Panel>
            {markedDates.length > 0 && (
              <Panel isList title={t('workCalendar.markedDates', { year })}>
                {markedDates.sort().map(renderMarkedDate)}
              </Panel>
            )}
          </ScrollContent>
        )}
      </ResourceContent>
      {editedDate && (
        <CalendarDayDialog
          date={editedDate}
          working={calendar[editedDate]}
          isPast={editedDate < today}
          onClose={() => setEditedDate(null)}
        />
      )}
    </Screen>
  );
}
