import { useEffect } from 'react';
import { refreshAllResources, refreshResourcesOnEvent } from '../data/queryClient';
import { useDeviceStore } from '../device/deviceStore';
import { useServices } from '../services/servicesContext';
import { refreshAccount, syncDeviceSettings } from './accountActions';
import { recordServerTime } from './serverClock';
import { endSession } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

const ACCOUNT_EVENT_TYPES = ['enterprise.updated', 'user.updated'];

function handleEvent({ type, data }) {
  if (type === 'unauthenticated') endSession({ isExpired: true });
  if (type === 'ready' || type === 'heartbeat') recordServerTime(data.serverTime);
  // Events may have been missed before 'ready'.
  if (type === 'ready') refreshAllResources();
  else refreshResourcesOnEvent(type);
  // On failure the stored account stays in use, and the next connection tries again.
  if (type === 'ready') syncDeviceSettings().catch(() => {});
  if (ACCOUNT_EVENT_TYPES.includes(type)) refreshAccount().catch(() => {});
}

/** Keeps the realtime connection open while signed in and online, and loaded data in step with its events. */
export function useServerConnection() {
  const { realtime } = useServices();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const token = useSessionStore((state) => state.token);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const isForeground = useDeviceStore((state) => state.isForeground);

  useEffect(() => realtime.subscribe(handleEvent), [realtime]);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    realtime.connect({ serverUrl, token });
    return () => realtime.disconnect();
  }, [realtime, serverUrl, token, isOnline]);

  useEffect(() => {
    if (isForeground) realtime.checkConnection();
  }, [realtime, isForeground]);
}
