import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { create as createAxios, isCancel } from 'axios';
import { i18n } from '../i18n/i18n';
import { recordServerTime } from '../session/serverClock';
import { endSession, onSessionEnd } from '../session/sessionLifecycle';
import { useSessionStore } from '../session/sessionStore';
import { createRandomId } from './randomId';

const axiosClient = createAxios({ timeout: 15_000, validateStatus: null });

// The Idempotency-Key of each POST whose outcome is unknown. Sending the same POST again reuses its key.
const unsettledKeys = new Map();
onSessionEnd(() => unsettledKeys.clear());

/** A failed call. `message` is for people, and `status` is 0 when the server did not answer. */
export class CallError extends Error {
  constructor({
    status = 0,
    code = 'unreachable',
    message = i18n.t('common.serverUnreachable'),
    fields = {},
  } = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** True when the server understood the call and refused it, so that repeating it unchanged is pointless. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}

/** A download asks for bytes, and so receives its refusal as bytes too. */
function readErrorBody(data) {
  try {
    return (data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data).error;
  } catch {
    return null;
  }
}

/** `config` is an axios request config. Resolves with the answer's body, or throws a CallError. */
export async function sendCall(config) {
  const { serverUrl, token: sessionToken } = useSessionStore.getState();
  // A call with its own `baseURL` may go to another server, which must never see the token.
  const token = config.baseURL ? null : sessionToken;
  const headers = {
    ...config.headers,
    'Accept-Language': i18n.language,
    Authorization: token && `Bearer ${token}`,
  };
  const response = await axiosClient
    .request({ baseURL: serverUrl + API_PREFIX, ...config, headers })
    .catch((error) => {
      throw isCancel(error) ? error : new CallError();
    });
  if (response.headers['x-server-time']) recordServerTime(Number(response.headers['x-server-time']));
  if (response.status < 300) return response.data;
  const error = readErrorBody(response.data);
  // An answer without our error body comes from a proxy in front of the server.
  if (!error?.code) throw new CallError();
  if (response.status === 401 && token === useSessionStore.getState().token)
    await endSession({ isExpired: true });
  throw new CallError({ ...error, status: response.status });
}

async function sendPost(url, data = {}) {
  const callSignature = JSON.stringify([url, data]);
  if (!unsettledKeys.has(callSignature)) unsettledKeys.set(callSignature, createRandomId());
  try {
    const result = await sendCall({
      method: 'post',
      url,
      data,
      headers: { 'Idempotency-Key': unsettledKeys.get(callSignature) },
    });
    unsettledKeys.delete(callSignature);
    return result;
  } catch (error) {
    if (isRefusal(error)) unsettledKeys.delete(callSignature);
    throw error;
  }
}

export const http = {
  get: (url, params) => sendCall({ method: 'get', url, params }),
  post: sendPost,
  put: (url, data) => sendCall({ method: 'put', url, data }),
  patch: (url, data) => sendCall({ method: 'patch', url, data }),
  delete: (url, params) => sendCall({ method: 'delete', url, params }),
};
