import { EventEmitter, once } from 'node:events';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { saveMultipartFile } from './multipartFile.js';

/** Aborts a multipart call, whose handler then goes on with `operation(call)`. Resolves with its `{ result }` promise. */
async function abortCall(server, operation) {
  const events = new EventEmitter();
  const headers = { 'Content-Type': 'multipart/form-data; boundary=a', 'Content-Length': 1000 };
  const request = createRequest(`${server.url}${API_PREFIX}/aborted`, { method: 'POST', headers });
  server.context.api.post('/aborted', { isPublic: true, isAsync: true }, async (call) => {
    request.destroy();
    await once(call.response, 'close');
    const result = operation(call);
    events.emit('aborted', { result });
    return result;
  });
  // Destroying a request that has no answer yet emits an error.
  request.on('error', () => {}).flushHeaders();
  return (await once(events, 'aborted'))[0];
}

test('an upload that was aborted before it is read fails instead of waiting', async ({ server }) => {
  const filePath = path.join(server.settings.dataDirectory, 'upload');
  const { result } = await abortCall(server, (call) => saveMultipartFile(call, filePath, 1000));
  await expect(result).rejects.toMatchObject({ status: 400 });
});

test('a stop keeps the database open for the handler of an aborted call', async ({ server }) => {
  const { database } = server.context;
  const { result } = await abortCall(server, () => sleep(100).then(() => database.open));
  await server.stop();
  expect(await result).toBe(true);
});
