import { useSubmit } from '../data/useSubmit';
import { exportDownload } from './fileExport';

/** A useSubmit that saves or shares a file of the server. */
export function useFileDownload() {
  return useSubmit(({ id, name, type }) => exportDownload({ path: `/files/${id}`, name, type }));
}
