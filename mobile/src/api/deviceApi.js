import { http } from './httpClient';

export const listDevices = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/devices`, query);
export const createDevice = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/devices`, input);
export const getDevice = (deviceId) => http.get(`/devices/${deviceId}`);
export const getDeviceHistory = (deviceId) => http.get(`/devices/${deviceId}/history`);
export const updateDevice = (deviceId, input) => http.put(`/devices/${deviceId}`, input);
export const deleteDevice = (deviceId) => http.delete(`/devices/${deviceId}`);
