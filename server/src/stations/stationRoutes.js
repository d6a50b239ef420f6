import { pageQuerySchema } from '@daybench/rules/commonSchemas';

export function registerStationRoutes(api, { stations }) {
  api.get('/stations', { query: pageQuerySchema }, ({ query, locale }) =>
    stations.listStations(query, locale),
  );
}
