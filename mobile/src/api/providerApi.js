import { http } from './httpClient';

export const getProvider = () => http.get('/provider');
export const updateProvider = (changes) => http.patch('/provider', changes);
export const listQueue = (query) => http.get('/provider/tickets', query);
export const getQueueCounts = () => http.get('/provider/ticket-counts');
export const listAgents = () => http.get('/provider/agents');
export const getMetrics = () => http.get('/provider/metrics');
export const listCustomers = (query) => http.get('/provider/customers', query);
