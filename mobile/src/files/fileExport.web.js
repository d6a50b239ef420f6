import { TRANSFER_TIMEOUT_MS } from '../api/fileApi';
import { sendCall } from '../api/httpClient';

const REVOKE_DELAY_MS = 60_000;

/** Saves `bytes` through the browser's download. */
export async function exportBytes({ name, type, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

export async function exportDownload({ path, name, type }) {
  const bytes = await sendCall({
    url: path,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  await exportBytes({ name, type, bytes });
}
