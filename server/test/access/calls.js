import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { unzipSync } from 'fflate';

// Node answers headers over 16 KB itself, with no body, and may then reset the connection.
export const HEADERS_TOO_LARGE = 431;
const BOUNDARY = 'test-boundary';

/** Replaces each '$name' in `template` with `values[name]`. */
function resolveValues(template, values) {
  return JSON.parse(JSON.stringify(template), (key, value) => {
    if (typeof value !== 'string' || !value.startsWith('$')) return value;
    if (!values[value.slice(1)]) throw new Error(`values has no entry for ${value}`);
    return values[value.slice(1)];
  });
}

/** Returns the valid call of `row`. A path parameter such as `:taskId` defaults to '$task'. */
export function buildCall(row, values) {
  const [method, path] = row.route.split(' ');
  const defaultParams = Array.from(path.matchAll(/:(\w+)Id/g), ([, name]) => [`${name}Id`, `$${name}`]);
  const params = { ...Object.fromEntries(defaultParams), ...row.params };
  const { query = {}, body, file, token } = row;
  return resolveValues({ method, path, params, query, body, file, token }, values);
}

/** Returns the `contentType` and the `text` of the body of `call`. */
export function encodeBody({ body, file }) {
  if (!file) return { contentType: 'application/json', text: JSON.stringify(body) ?? '' };
  const lines = [
    `--${BOUNDARY}`,
    `Content-Disposition: form-data; name="file"; filename=${JSON.stringify(file.name)}`,
    '',
    toText(file.content),
    `--${BOUNDARY}--`,
  ];
  return { contentType: `multipart/form-data; boundary=${BOUNDARY}`, text: lines.join('\r\n') };
}

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function encodeUrl({ path, params, query }) {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, toText(item)]),
  );
  const filledPath = path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(toText(params[name])));
  return `${API_PREFIX}${filledPath}?${new URLSearchParams(entries)}`;
}

/** Resolves with `{ status, text }`. `call.rawBody` replaces the encoded body. An archive's text is its files'. */
export async function sendHttpCall(serverUrl, token, call) {
  const { contentType, text } = encodeBody(call);
  const content = call.rawBody ?? text;
  const headers = {
    'Content-Type': contentType,
    'Content-Length': Buffer.byteLength(content),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...call.headers,
  };
  // node:http takes a third of the time of fetch, and leaves the path as it is.
  const request = createRequest(serverUrl, { method: call.method, path: encodeUrl(call), headers });
  const [response] = await once(request.end(content), 'response');
  if (response.statusCode === HEADERS_TOO_LARGE) {
    request.destroy();
    return { status: HEADERS_TOO_LARGE, text: '' };
  }
  const answer = await buffer(response);
  const isArchive = response.headers['content-type'] === 'application/zip';
  const files = isArchive ? Object.values(unzipSync(answer)) : [answer];
  return { status: response.statusCode, text: Buffer.concat(files).toString() };
}

/** Like sendHttpCall, for a frame of the type `call.path`. An `ack` has the status 200. */
export async function sendFrameCall({ socket, frames, sendFrame }, call) {
  const firstIndex = frames.length;
  const findReply = () => frames.slice(firstIndex).find(({ type }) => type === 'ack' || type === 'error');
  if (call.rawBody === undefined) sendFrame(call.path, call.body);
  else socket.send(`{"type":"${call.path}","id":"raw","data":${call.rawBody}}`);
  while (!findReply()) await once(socket, 'message');
  const { type, data } = findReply();
  return type === 'ack'
    ? { status: 200, text: JSON.stringify(data) }
    : { status: data.status, text: JSON.stringify({ error: data }) };
}
