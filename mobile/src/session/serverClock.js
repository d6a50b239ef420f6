import { useEffect, useState } from 'react';
import { useSessionStore } from './sessionStore';

// Smaller differences are network latency, and would only cause re-renders.
const OFFSET_TOLERANCE_MS = 1000;

export function recordServerTime(serverTime) {
  const clockOffsetMs = serverTime - Date.now();
  if (Math.abs(clockOffsetMs - useSessionStore.getState().clockOffsetMs) > OFFSET_TOLERANCE_MS) {
    useSessionStore.setState({ clockOffsetMs });
  }
}

/** The server's time in epoch milliseconds. The device's own clock may be wrong. */
export function getNow() {
  return Date.now() + useSessionStore.getState().clockOffsetMs;
}

/** Returns the server's time, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 30_000) {
  const clockOffsetMs = useSessionStore((state) => state.clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = useSessionStore.subscribe((state, previous) => {
      if (state.clockOffsetMs !== previous.clockOffsetMs) updateTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return deviceTime + clockOffsetMs;
}
