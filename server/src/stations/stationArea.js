import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { createStationService } from './stationService.js';

export function registerStationArea({ api, services }) {
  services.stations = createStationService({ services });
  api.get('/stations', { query: pageQuerySchema }, ({ query, locale }) =>
    services.stations.listStations(query, locale),
  );
}
