import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/servicesContext';

/** Calls `listener(data)` for each realtime event of `eventType` while the component is mounted. */
export function useRealtimeEvent(eventType, listener) {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent((event) => {
    if (event.type === eventType) listener(event.data);
  });
  useEffect(() => realtime.subscribe((event) => handleEvent(event)), [realtime]);
}
