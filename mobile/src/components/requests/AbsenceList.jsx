import { describeHalfDayRange } from '../../requests/requestText';
import { useRequestFormat } from '../../requests/useRequestFormat';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

/** Who else is away during a leave request. `absences` are the first of `totalCount`. */
export function AbsenceList({ absences, totalCount }) {
  const format = useRequestFormat();
  const { t } = format;
  if (totalCount === 0) return <Notice tone="success" message={t('requests.nobodyAway')} />;
  return (
    <Panel isList title={t('requests.alsoAway')}>
      {absences.map((absence) => (
        <ListRow
          key={absence.userId + absence.firstHalfDay}
          title={absence.name}
          subtitle={describeHalfDayRange(absence, format)}
          leading={<NameAvatar name={absence.name} avatarUrl={absence.avatarUrl} size={32} />}
          trailing={
            absence.status === 'pending' && <StatusTag tone="warning" label={t('requests.requested')} />
          }
        />
      ))}
      {totalCount > absences.length && (
        <ListRow tone="neutral" title={t('requests.moreAway', { number: totalCount - absences.length })} />
      )}
    </Panel>
  );
}
