import { toEpochMs } from '@daybench/rules/time';
import { useEffect, useEffectEvent } from 'react';

/** Reloads `resource` once `now` passes its data's `expiresAt`: no socket event announces a new day. */
export function useReloadOnExpiry(resource, now) {
  const isExpired = Boolean(resource.data) && now >= toEpochMs(resource.data.expiresAt);
  const needsReload = isExpired && !resource.error;
  const reload = useEffectEvent(resource.reload);

  // `now` repeats the reload if the server's clock had not quite reached the expiry.
  useEffect(() => {
    if (needsReload) reload();
  }, [needsReload, now]);
}
