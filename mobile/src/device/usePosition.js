import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../services/servicesContext';

/** Takes a position on mount. `position` is `{ status: 'locating' }`, then LocationService's result. */
export function usePosition() {
  const { location } = useServices();
  const [position, setPosition] = useState({ status: 'locating' });

  useEffect(() => {
    location.getCurrentPosition().then(setPosition);
  }, [location]);

  /** Takes a fresh position, and also resolves with it. A known position stays on screen meanwhile. */
  const updatePosition = useCallback(async () => {
    setPosition((current) => (current.status === 'located' ? current : { status: 'locating' }));
    const freshPosition = await location.getCurrentPosition();
    setPosition(freshPosition);
    return freshPosition;
  }, [location]);

  return { position, updatePosition };
}
