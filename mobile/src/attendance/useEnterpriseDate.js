import { getZonedDate } from '@daybench/rules/time';
import { useNow } from '../session/serverClock';
import { useEnterprise } from '../session/sessionStore';

/** Today's date in the selected enterprise's time zone. */
export function useEnterpriseDate() {
  return getZonedDate(useNow(), useEnterprise().timeZone);
}
