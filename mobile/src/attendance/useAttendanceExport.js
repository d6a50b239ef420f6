import { useTranslation } from 'react-i18next';
import { loadAllPages } from '../api/allPages';
import { getAttendance } from '../api/attendanceApi';
import { useSubmit } from '../data/useSubmit';
import { exportWorkbook } from '../exports/exportWorkbook';
import { useEnterprise } from '../session/sessionStore';
import { buildAttendanceSheets } from './attendanceWorkbook';

/** A useSubmit of a month ('YYYY-MM') that saves or shares its workbook. */
export function useAttendanceExport() {
  const { t, i18n } = useTranslation();
  const { id, timeZone } = useEnterprise();
  return useSubmit(async (month) => {
    const { items: people } = await loadAllPages((page) => getAttendance(id, 'export', { month, ...page }));
    const collator = new Intl.Collator(i18n.language);
    people.sort((first, second) => collator.compare(first.name, second.name));
    const sheets = buildAttendanceSheets(people, t);
    await exportWorkbook({ name: `${t('attendance.title')} ${month}`, sheets, timeZone });
  });
}
