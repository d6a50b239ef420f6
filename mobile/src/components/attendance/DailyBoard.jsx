import { BOARD_GROUPS } from '@daybench/rules/attendance/boardGroups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttendance } from '../../attendance/attendanceResources';
import { useFormatter } from '../../i18n/useFormatter';
import { SIZES } from '../../theme/tokens';
import { DateSwitcher } from '../ui/DateSwitcher';
import { Panel } from '../ui/Panel';
import { ResourceList } from '../ui/ResourceList';
import { Row } from '../ui/Row';
import { FigureTile } from './FigureTile';
import { MemberDayRow } from './MemberDayRow';

const GROUP_TONES = {
  in: 'success',
  late: 'warning',
  field: 'secondary',
  onLeave: 'primary',
  notIn: 'error',
};

/** Who is in on `date`. Each count filters the list. */
export function DailyBoard({ date, today, onDateChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedGroup, setSelectedGroup] = useState('all');
  const board = useAttendance('board', date === today ? {} : { date });
  const people = board.data?.people ?? [];

  function renderTile(group) {
    const count = group === 'all' ? people.length : board.data.counts[group];
    const figure = {
      label: group === 'notIn' && date < today ? t('attendance.noPunch') : t(`attendance.groups.${group}`),
      text: formatNumber(count),
      tone: count > 0 ? GROUP_TONES[group] : 'neutral',
    };
    return (
      <FigureTile
        key={group}
        figure={figure}
        isSelected={group === selectedGroup}
        onPress={() => setSelectedGroup(group)}
      />
    );
  }

  return (
    <ResourceList
      resource={board}
      items={people.filter(({ groups }) => selectedGroup === 'all' || groups.includes(selectedGroup))}
      getKey={(day) => day.userId}
      renderItem={(day) => <MemberDayRow day={day} listDate={date} />}
      header={
        <>
          <DateSwitcher date={date} onChange={onDateChange} style={styles.switcher} />
          {board.data && (
            <Panel>
              <Row minItemWidth={80}>{['all', ...BOARD_GROUPS].map(renderTile)}</Row>
            </Panel>
          )}
        </>
      }
      empty={{ icon: 'account-check-outline', message: t('attendance.emptyGroup') }}
    />
  );
}

const styles = StyleSheet.create({
  switcher: { maxWidth: SIZES.listPane },
});
