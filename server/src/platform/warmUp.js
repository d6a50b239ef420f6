import { Session } from 'node:inspector';
import { promisify } from 'node:util';
import { formatInstant, formatNumber } from '@daybench/rules/formatting';
import { DEFAULT_LOCALE } from '@daybench/rules/locales';

/** V8 lists ICU's locales for the first formatter of a process, which blocks it for 25 to 60 ms. */
function loadLocaleData() {
  formatNumber(0, DEFAULT_LOCALE);
  formatInstant(0, { locale: DEFAULT_LOCALE, style: 'longDateTime', timeZone: 'UTC' });
}

/** Loading the modules grows V8's young generation by about 18 MiB, which it keeps until the process has long been idle. */
async function releaseLoadingMemory() {
  const session = new Session();
  session.connect();
  await promisify(session.post).call(session, 'HeapProfiler.collectGarbage');
  session.disconnect();
}

export async function warmUpProcess() {
  loadLocaleData();
  await releaseLoadingMemory();
}
