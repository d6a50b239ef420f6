import { loadAllPages } from './allPages';
import { http } from './httpClient';

/** Loads every page, because the device sorts by distance and keeps its position to itself. */
export const listAllStations = () => loadAllPages((page) => http.get('/stations', page));
