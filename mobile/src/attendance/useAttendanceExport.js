import { useTranslation } from 'react-i18next';
import { getAttendance } from '../api/attendanceApi';
import { useSubmit } from '../data/useSubmit';
import { exportWorkbook } from '../exports/exportWorkbook';
import { useEnterprise } from '../session/sessionStore';
import { buildAttendanceSheets } from './attendanceWorkbook';

/** A useSubmit of a month ('YYYY-MM') that saves or shares its workbook. */
export function useAttendanceExport() {
  const { t } = useTranslation();
  const { id, timeZone } = useEnterprise();
  return useSubmit(async (month) => {
    const sheets = buildAttendanceSheets(await getAttendance(id, 'export', { month }), t);
    await exportWorkbook({ name: `${t('attendance.title')} ${month}`, sheets, timeZone });
  });
}
