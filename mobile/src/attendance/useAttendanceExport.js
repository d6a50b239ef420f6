import { MAX_PAGE_SIZE } from '@daybench/rules/commonSchemas';
import { useTranslation } from 'react-i18next';
import { getAttendance } from '../api/attendanceApi';
import { useSubmit } from '../data/useSubmit';
import { exportWorkbook } from '../exports/exportWorkbook';
import { useEnterprise } from '../session/sessionStore';
import { buildAttendanceSheets } from './attendanceWorkbook';

async function loadPeople(enterpriseId, month, cursor) {
  const { items, next } = await getAttendance(enterpriseId, 'export', {
    month,
    cursor,
    limit: MAX_PAGE_SIZE,
  });
  return next ? [...items, ...(await loadPeople(enterpriseId, month, next))] : items;
}

/** A useSubmit of a month ('YYYY-MM') that saves or shares its workbook. */
export function useAttendanceExport() {
  const { t, i18n } = useTranslation();
  const { id, timeZone } = useEnterprise();
  return useSubmit(async (month) => {
    const collator = new Intl.Collator(i18n.language);
    const people = (await loadPeople(id, month)).sort((first, second) =>
      collator.compare(first.name, second.name),
    );
    const sheets = buildAttendanceSheets(people, t);
    await exportWorkbook({ name: `${t('attendance.title')} ${month}`, sheets, timeZone });
  });
}
