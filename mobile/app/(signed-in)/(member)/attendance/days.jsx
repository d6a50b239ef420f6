import { monthSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAttendance } from '../../../../src/attendance/attendanceResources';
import { DISPLAYED_FIGURES } from '../../../../src/attendance/figureDescription';
import { useEnterpriseDate } from '../../../../src/attendance/useEnterpriseDate';
import { MemberDayRow } from '../../../../src/components/attendance/MemberDayRow';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { useFormatter } from '../../../../src/i18n/useFormatter';

/** The days behind one figure of a month. */
export default function FigureDaysScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useEnterpriseDate();
  const params = useLocalSearchParams();
  const month = monthSchema.safeParse(params.month).data ?? today.slice(0, 7);
  const figure = DISPLAYED_FIGURES.includes(params.figure) ? params.figure : 'presentDays';
  const days = useAttendance('days', { month, figure, userId: params.userId });

  return (
    <Screen title={t(`attendance.figures.${figure}`)} subtitle={formatDate(`${month}-01`, 'month')}>
      <ResourceList
        resource={days}
        getKey={(day) => `${day.date} ${day.userId}`}
        renderItem={(day) => <MemberDayRow day={day} />}
        empty={{ icon: 'calendar-check-outline', message: t('attendance.noFigureDays') }}
      />
    </Screen>
  );
}
