import { getZonedDate } from '@daybench/rules/time';
import { getExportPath } from '../api/auditApi';
import { useSubmit } from '../data/useSubmit';
import { exportDownload } from '../files/fileExport';
import { getNow } from '../session/serverClock';
import { useEnterprise } from '../session/sessionStore';

/** Returns a useSubmit of the attachments' year (null for none), and the `years` to offer, latest first. */
export function useRecordExport() {
  const { id, name, createdAt, timeZone } = useEnterprise();
  const today = getZonedDate(getNow(), timeZone);
  const currentYear = Number(today.slice(0, 4));
  const firstYear = Number(getZonedDate(createdAt, timeZone).slice(0, 4));
  const submission = useSubmit((filesYear) =>
    exportDownload({
      path: getExportPath(id, filesYear),
      name: `${name} ${today}.zip`,
      type: 'application/zip',
    }),
  );
  return {
    submission,
    years: Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index),
  };
}
