import { suggestCorrection } from '@daybench/rules/attendance/correctionSuggestion';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { openCorrectionForm } from '../../attendance/attendanceLinks';
import { formatTimeRange, formatWorkedTime } from '../../attendance/dayDescription';
import { useFormatter } from '../../i18n/useFormatter';
import { getNewRequestPath } from '../../requests/requestPaths';
import { useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { DetailItem } from '../ui/DetailItem';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { DayChips } from './DayChips';
import { PunchTimeline } from './PunchTimeline';

/** One day of a member's month. Only its owner (`isOwn`) can request a correction or leave. */
export function DayPanel({ day, isOwn }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatZoneSuffix } = useFormatter();
  const { timeZone } = useEnterprise();
  const { expected, figures } = day;
  const correction = isOwn && suggestCorrection(day);
  const canRequestLeave = isOwn && expected !== null && day.punches.length === 0;

  return (
    <Panel title={formatDate(day.date, 'longDate')}>
      <DayChips day={day} />
      {(expected !== null || figures.workedMin > 0) && (
        <Row minItemWidth={120}>
          {expected && (
            <DetailItem
              label={t('attendance.expectedHours')}
              value={
                formatTimeRange(expected.start, expected.end, timeZone) +
                formatZoneSuffix(expected.end, timeZone)
              }
            />
          )}
          {figures.workedMin > 0 && (
            <DetailItem
              label={t('attendance.figures.workedMin')}
              value={formatWorkedTime(figures.workedMin, t)}
            />
          )}
        </Row>
      )}
      {day.punches.length > 0 && <PunchTimeline day={day} timeZone={timeZone} />}
      {day.pendingCorrections.map(({ id, kind, at }) => (
        <Notice
          key={id}
          icon="timer-sand"
          message={t('attendance.pendingCorrection', {
            kind: t(`punch.kinds.${kind}`),
            time: formatInstant(at, 'time', timeZone),
          })}
          actionLabel={t('attendance.openRequest')}
          onAction={() => router.push(`/requests/${id}`)}
        />
      ))}
      {correction && (
        <ActionButton
          variant={day.missingKind ? 'primary' : 'secondary'}
          icon="clock-edit-outline"
          label={t('attendance.requestCorrection')}
          onPress={() => openCorrectionForm(correction)}
        />
      )}
      {canRequestLeave && (
        <ActionButton
          variant="secondary"
          icon="beach"
          label={t('requests.formTitles.leave')}
          onPress={() => router.push(`${getNewRequestPath('leave')}&date=${day.date}`)}
        />
      )}
    </Panel>
  );
}
