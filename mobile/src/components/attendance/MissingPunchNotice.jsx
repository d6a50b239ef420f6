import { openCorrectionForm } from '../../attendance/attendanceLinks';
import { useFormatter } from '../../i18n/useFormatter';
import { Notice } from '../ui/Notice';

export function MissingPunchNotice({ missingPunch }) {
  const { t, formatDate } = useFormatter();
  return (
    <Notice
      tone="warning"
      message={t(`punch.forgotten.${missingPunch.kind}`, { date: formatDate(missingPunch.date, 'longDate') })}
      actionLabel={t('attendance.requestCorrection')}
      onAction={() => openCorrectionForm(missingPunch)}
    />
  );
}
