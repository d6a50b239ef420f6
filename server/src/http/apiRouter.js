import { Router } from 'express';
import { createIdempotencyService } from '../idempotency/idempotencyService.js';
import { listRequiredJobTypes } from '../jobs/jobDependencies.js';
import { parseInput } from '../platform/errors.js';
import { createBodyParserFactory } from './jsonBody.js';
import { getRequestLocale } from './requestLocale.js';
import { createResourceRouters } from './resourceRouters.js';

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

export function sendJson(response, status, answer) {
  const json = Buffer.isBuffer(answer) ? answer : Buffer.from(JSON.stringify(answer));
  const headers = { 'Content-Type': 'application/json; charset=utf-8', 'Content-Length': json.length };
  response.writeHead(status, headers).end(json);
}

/**
 * Routes are declared as `api.post(path, options, handler)`. The handler receives
 * `{ user, session, params, query, body, locale, request, response, commit, isReplay }` and returns the JSON answer, as a
 * value or as a Buffer.
 * Every handler except a GET's runs synchronously inside `write`, and a POST's honours Idempotency-Key.
 *
 * Options:
 * - `params`, `query`, `body`: zod schemas.
 * - `status`: the success status, 200 by default.
 * - `isPublic`: needs no session.
 * - `isAsync`: the handler runs outside `write`, and calls `commit(operation)` for its changes.
 * - `hasSecret`: the body or the answer holds a secret, so no idempotency record is stored.
 * - `maxBodyBytes`: replaces the default limit on the JSON body.
 */
export function createApiRouter(context) {
  const { clock, jobs, services, write } = context;
  const idempotency = createIdempotencyService(context);
  const router = Router();
  const { getRouter, dispatchRequest } = createResourceRouters();
  const createBodyParser = createBodyParserFactory();
  const routes = [];
  const commitWrappers = new Map();
  const runningCalls = new Set();

  router.use((request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Server-Time', String(clock.now()));
    dispatchRequest(request, response, next);
  });

  function createCall(routeName, options, request, response) {
    const session = options.isPublic ? null : services.sessions.authenticateCall(getBearerToken(request));
    const key = request.headers['idempotency-key'];
    const isIdempotent = request.method === 'POST' && key && session && !options.hasSecret;
    const scope = { userId: session?.user.id, route: request.originalUrl, key };

    /** `payload` identifies the call under its Idempotency-Key. A multipart route passes its own. */
    function commit(operation, payload = request.body ?? {}) {
      const wrapper = commitWrappers.get(routeName);
      const runOperation = wrapper ? () => wrapper(call, operation) : operation;
      if (!session) return write(runOperation);
      const runOnce = isIdempotent ? () => idempotency.runOnce(scope, payload, runOperation) : runOperation;
      return write(() => services.quota.runWithGrowthLimit(scope.userId, runOnce));
    }

    const call = {
      session,
      user: session?.user,
      params: options.params ? parseInput(options.params, request.params) : request.params,
      query: options.query && parseInput(options.query, request.query),
      body: options.body && parseInput(options.body, request.body ?? {}),
      get locale() {
        return getRequestLocale(request);
      },
      request,
      response,
      commit,
      isReplay: () => Boolean(isIdempotent) && idempotency.hasRecord(scope),
    };
    return call;
  }

  async function trackCall(runningCall) {
    runningCalls.add(runningCall);
    try {
      await runningCall;
    } finally {
      runningCalls.delete(runningCall);
    }
  }

  function addRoute(method, path, options, handler) {
    routes.push({ method: method.toUpperCase(), path, options });
    const routeName = `${method.toUpperCase()} ${path}`;
    const parseBody = method === 'get' ? null : createBodyParser(options.maxBodyBytes);
    const runsInsideWrite = method !== 'get' && !options.isAsync;
    const requiredJobTypes = listRequiredJobTypes(method, path);

    async function answerCall(request, response) {
      if (parseBody) await parseBody(request, response);
      // No call may observe state that an overdue job is about to change.
      if (jobs.hasDueJobs()) await jobs.requireDueJobs(requiredJobTypes);
      const call = createCall(routeName, options, request, response);
      const result = await (runsInsideWrite ? call.commit(() => handler(call)) : handler(call));
      if (!response.headersSent) sendJson(response, options.status ?? 200, result ?? {});
    }

    getRouter(path)[method](path, (request, response) => trackCall(answerCall(request, response)));
  }

  return {
    router,
    routes,
    /** A handler goes on after its caller has disconnected, so closing the connections does not end it. */
    waitForRunningCalls: () => Promise.allSettled(runningCalls),
    /** Runs `middleware` before the routes under `path` that are declared later. */
    use: (path, middleware) => getRouter(path).use(path, middleware),
    /** Runs the commits of `routeName` ('METHOD path') as `wrapper(call, operation)`, except on a replay. */
    wrapCommits: (routeName, wrapper) => commitWrappers.set(routeName, wrapper),
    get: (...route) => addRoute('get', ...route),
    post: (...route) => addRoute('post', ...route),
    put: (...route) => addRoute('put', ...route),
    patch: (...route) => addRoute('patch', ...route),
    delete: (...route) => addRoute('delete', ...route),
  };
}
