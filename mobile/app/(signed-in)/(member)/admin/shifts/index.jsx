import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShifts } from '../../../../../src/attendance/attendanceResources';
import { ExemptMembersPanel } from '../../../../../src/components/attendance/ExemptMembersPanel';
import { ShiftRow } from '../../../../../src/components/attendance/ShiftRow';
import { EmptyState } from '../../../../../src/components/ui/EmptyState';
import { IconAction } from '../../../../../src/components/ui/IconAction';
import { Panel } from '../../../../../src/components/ui/Panel';
import { ResourceView } from '../../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../../src/components/ui/ScrollContent';
import { useEnterprise } from '../../../../../src/session/sessionStore';

const openNewShift = () => router.push('/admin/shifts/new');

export default function ShiftsScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const shifts = useShifts();

  return (
    <Screen
      title={t('shifts.title')}
      actions={<IconAction isFilled icon="plus" label={t('shifts.new')} onPress={openNewShift} />}
    >
      <ScrollContent onRefresh={shifts.reload}>
        <Panel isList>
          <ShiftRow
            name={t('shifts.standard')}
            hours={enterprise}
            peopleText={t('shifts.standardPeople')}
            onPress={() => router.push('/admin/hours')}
          />
          {shifts.items.map((shift) => (
            <ShiftRow
              key={shift.id}
              name={shift.name}
              hours={shift}
              peopleText={shift.members.map(({ name }) => name).join(', ') || t('shifts.nobody')}
              onPress={() => router.push(`/admin/shifts/${shift.id}`)}
            />
          ))}
        </Panel>
        <ResourceView resource={shifts}>
          {({ items }) =>
            items.length === 0 && (
              <EmptyState
                icon="clock-plus-outline"
                message={t('shifts.empty')}
                actionLabel={t('shifts.create')}
                onAction={openNewShift}
              />
            )
          }
        </ResourceView>
        <ExemptMembersPanel />
      </ScrollContent>
    </Screen>
  );
}
