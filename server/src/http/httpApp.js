import { API_PREFIX } from '@daybench/rules/socketProtocol';
import express from 'express';
import helmet from 'helmet';
import { NotFoundError, serializeError, toApiError } from '../platform/errors.js';
import { sendJson } from './apiRouter.js';
import { getRequestLocale } from './requestLocale.js';
import { createWebAppRouter } from './webAppRouter.js';

function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    // The query string is left out, because it can hold what people search for.
    const { method, path } = request;
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs });
    });
    next();
  };
}

function rejectUnknownRoute() {
  throw new NotFoundError();
}

function createErrorHandler(logger) {
  return (thrownError, request, response, next) => {
    if (response.headersSent) return next(thrownError);
    const error = toApiError(thrownError, logger);
    if (error.retryAfterSeconds) response.set('Retry-After', String(error.retryAfterSeconds));
    sendJson(response, error.status, { error: serializeError(error, getRequestLocale(request)) });
  };
}

export function createHttpApp({ settings, logger, api }, middleware) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.trustProxy);
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: "'none'", frameAncestors: "'self'" },
      },
      strictTransportSecurity: settings.publicUrl.startsWith('https:'),
    }),
  );
  if (middleware) app.use(middleware);
  app.use(API_PREFIX, api.router);
  app.use('/api', rejectUnknownRoute);
  app.use(createWebAppRouter(settings.webDirectory));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
