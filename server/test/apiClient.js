import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { openSocketClient } from './socketClient.js';

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return { body, headers: {} };
  return {
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: { 'Content-Type': 'application/json' },
  };
}

/**
 * `send` resolves with `{ status, headers, body }`. `get`, `post` and the rest resolve with the body, and
 * reject with an Error that has the refusal's `status`, `code` and `fields`.
 */
export function createApiClient(serverUrl, token) {
  async function send(method, path, body, headers) {
    const encoded = encodeBody(body);
    const response = await fetch(serverUrl + API_PREFIX + path, {
      method,
      body: encoded.body,
      headers: { ...encoded.headers, ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async function sendExpectingSuccess(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status < 300) return body;
    const error = new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    throw Object.assign(error, { status, code: body.error?.code, fields: body.error?.fields });
  }

  function uploadFile(name, content, path = '/files') {
    const form = new FormData();
    form.append('file', new Blob([content]), name);
    return sendExpectingSuccess('POST', path, form);
  }

  return {
    send,
    get: (path, headers) => sendExpectingSuccess('GET', path, undefined, headers),
    post: (...call) => sendExpectingSuccess('POST', ...call),
    put: (...call) => sendExpectingSuccess('PUT', ...call),
    patch: (...call) => sendExpectingSuccess('PATCH', ...call),
    delete: (...call) => sendExpectingSuccess('DELETE', ...call),
    uploadFile,
    openSocket: () => openSocketClient(serverUrl, token),
  };
}
