import { createApiClient } from './apiClient.js';

export const DISK_ALERT = { device: 'NAS', level: 'critical', text: 'Disk 2 has failed' };

/** Replaces the alert token of `firm`, and returns `sendHook(body, source)`, which uses it. */
export async function createHookSender(server, firm) {
  const { token } = await firm.admin.post(`${firm.path}/alert-token`);
  return (body, source = 'plain') => createApiClient(server.url, token).post(`/alert-hooks/${source}`, body);
}
