import { getDistanceMeters } from '@daybench/rules/attendance/geofence';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listAllStations } from '../api/stationApi';
import { useResource } from '../data/useResource';

/** With a `position`, the items have `distanceM` and the nearest comes first. */
export function useStations(position) {
  const { i18n } = useTranslation();
  const resource = useResource({ key: ['stations', i18n.language], load: listAllStations });
  const items = useMemo(() => {
    if (!position) return resource.items;
    return resource.items
      .map((station) => ({ ...station, distanceM: getDistanceMeters(position, station) }))
      .sort((first, second) => first.distanceM - second.distanceM);
  }, [resource.items, position]);
  return { ...resource, items };
}
