import { dateSchema } from '@daybench/rules/commonSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttendance } from '../../../../src/attendance/attendanceResources';
import { useEnterpriseDate } from '../../../../src/attendance/useEnterpriseDate';
import { AttendanceCalendar } from '../../../../src/components/attendance/AttendanceCalendar';
import { DayPanel } from '../../../../src/components/attendance/DayPanel';
import { MonthFigures } from '../../../../src/components/attendance/MonthFigures';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Row } from '../../../../src/components/ui/Row';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useCurrentUser, useEnterprise } from '../../../../src/session/sessionStore';
import { SPACING } from '../../../../src/theme/tokens';

/** The user's own month, or for an admin that of the `userId` parameter. */
export default function MemberAttendanceScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isAdmin = useEnterprise().role === 'admin';
  const today = useEnterpriseDate();
  const { userId = user.id, date } = useLocalSearchParams();
  const [selectedDate, setSelectedDate] = useState(dateSchema.safeParse(date).data ?? today);
  const attendance = useAttendance('month', { userId, month: selectedDate.slice(0, 7) });
  const isOwn = userId === user.id;

  return (
    <Screen
      isFullWidth
      title={isOwn ? t('attendance.mine') : (attendance.data?.name ?? t('attendance.title'))}
      subtitle={attendance.data?.hasLeft && t('attendance.hasLeft')}
      actions={
        isOwn &&
        isAdmin && (
          <ActionButton
            variant="text"
            icon="account-group-outline"
            label={t('attendance.everyone')}
            onPress={() => router.navigate('/admin/attendance')}
          />
        )
      }
    >
      <ScrollContent onRefresh={attendance.reload}>
        <Row minItemWidth={310} style={styles.sections}>
          <AttendanceCalendar
            days={attendance.data?.days ?? []}
            today={today}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
          <View style={styles.sections}>
            <ResourceView resource={attendance}>
              {({ month, days, figures }) => (
                <>
                  <DayPanel day={days.find((day) => day.date === selectedDate)} isOwn={isOwn} />
                  <MonthFigures month={month} figures={figures} userId={userId} />
                </>
              )}
            </ResourceView>
          </View>
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
});
