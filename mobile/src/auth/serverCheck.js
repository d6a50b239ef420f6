import { CallError } from '../api/httpClient';
import { getHealth } from '../api/signInApi';
import { i18n } from '../i18n/i18n';

export async function assertDaybenchServer(serverUrl) {
  const health = await getHealth(serverUrl).catch(() => null);
  if (health?.product !== 'Daybench')
    throw new CallError({ status: 422, message: i18n.t('auth.serverNotFound') });
}
