import { useEffect } from 'react';
import { create } from 'zustand';

export const useTabStore = create(() => ({ badgeCounts: {} }));

function setBadgeCount(tabName, count) {
  useTabStore.setState(({ badgeCounts }) => ({ badgeCounts: { ...badgeCounts, [tabName]: count } }));
}

/** Shows `count` on the destination `tabName` while the calling component is mounted. */
export function useTabBadge(tabName, count) {
  useEffect(() => {
    setBadgeCount(tabName, count);
    return () => setBadgeCount(tabName, 0);
  }, [tabName, count]);
}
