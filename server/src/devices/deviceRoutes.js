import { searchQuerySchema } from '@daybench/rules/commonSchemas';
import { deviceSchema } from '@daybench/rules/devices/deviceSchemas';

export function registerDeviceRoutes(api, { devices }) {
  const listPath = '/enterprises/:enterpriseId/devices';
  api.get(listPath, { query: searchQuerySchema }, ({ user, params, query }) =>
    devices.listDevices(user, params.enterpriseId, query),
  );
  api.post(listPath, { body: deviceSchema, status: 201 }, ({ user, params, body }) =>
    devices.createDevice(user, params.enterpriseId, body),
  );
  api.get('/devices/:deviceId', {}, ({ user, params }) => devices.viewDevice(user, params.deviceId));
  api.put('/devices/:deviceId', { body: deviceSchema }, ({ user, params, body }) =>
    devices.updateDevice(user, params.deviceId, body),
  );
  api.delete('/devices/:deviceId', {}, ({ user, params }) => devices.deleteDevice(user, params.deviceId));
  api.get('/devices/:deviceId/history', {}, ({ user, params }) => devices.getHistory(user, params.deviceId));
}
