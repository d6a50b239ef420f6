import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useEffect } from 'react';

/** A browser draws each icon when the font arrives, so rendering need not wait for it. */
export function useIconFont() {
  useEffect(() => {
    MaterialCommunityIcons.loadFont().catch(() => {});
  }, []);
  return true;
}
