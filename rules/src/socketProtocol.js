export const API_PREFIX = '/api/v1';
export const SOCKET_PATH = `${API_PREFIX}/ws`;

/** WebSocket close code for a missing, expired or ended session: the equivalent of HTTP 401. */
export const CLOSE_UNAUTHENTICATED = 4401;
/** WebSocket close code for a connection that sent no `auth` frame in time. */
export const CLOSE_AUTH_TIMEOUT = 4408;
