import { openMemberDay } from '../../attendance/attendanceLinks';
import { formatTimeRange } from '../../attendance/dayDescription';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { DayChips } from './DayChips';

/** One person's day, which opens its punches. The date is left out when it equals the list's own `listDate`. */
export function MemberDayRow({ day, listDate }) {
  const { formatDate, formatZoneSuffix } = useFormatter();
  const { timeZone } = useEnterprise();
  const punchedAt = day.inAt ?? day.outAt;
  const lines = [
    day.date !== listDate && formatDate(day.date),
    punchedAt && formatTimeRange(day.inAt, day.outAt, timeZone) + formatZoneSuffix(punchedAt, timeZone),
  ];
  return (
    <ListRow
      leading={<NameAvatar name={day.name} avatarUrl={day.avatarUrl} />}
      title={day.name}
      subtitle={lines.filter(Boolean).join('\n') || day.title}
      trailing={<DayChips day={day} />}
      onPress={() => openMemberDay(day)}
    />
  );
}
