import { useTranslation } from 'react-i18next';
import { openMemberDay } from '../../attendance/attendanceLinks';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';

/** The name of a row of the monthly sheet, which opens that person's calendar. */
export function SheetPerson({ person, month, ...rowProps }) {
  const { t } = useTranslation();
  const facts = [
    t('attendance.workingDayCount', { count: person.figures.workingDays }),
    person.isExempt && t('attendance.statuses.exempt'),
    person.hasLeft && t('attendance.hasLeft'),
  ];
  return (
    <ListRow
      leading={<NameAvatar name={person.name} avatarUrl={person.avatarUrl} />}
      title={person.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => openMemberDay({ userId: person.userId, date: `${month}-01` })}
      {...rowProps}
    />
  );
}
