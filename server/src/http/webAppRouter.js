import { existsSync } from 'node:fs';
import { Router } from 'express';
import serveCompressedStatic from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_PATH_PATTERN = /^\/(_expo|assets)\//;

const APP_POLICY_DIRECTIVES = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web injects its style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

// The map page is one inline script, so it runs in a sandbox without the app's origin or any network.
const MAP_POLICY_DIRECTIVES = {
  sandbox: ['allow-scripts'],
  defaultSrc: ["'none'"],
  scriptSrc: ["'unsafe-inline'"],
  styleSrc: ["'unsafe-inline'"],
  frameAncestors: ["'self'"],
};

function setCacheHeader(response) {
  const isHashed = HASHED_PATH_PATTERN.test(response.req.originalUrl);
  response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build, if `webDirectory` exists, with index.html for every client-side route. */
export function createWebAppRouter(webDirectory) {
  const router = Router();
  if (!existsSync(webDirectory)) return router;

  router.use(contentSecurityPolicy({ useDefaults: false, directives: APP_POLICY_DIRECTIVES }));
  router.get(
    /^\/assets\/.+\.html$/,
    contentSecurityPolicy({ useDefaults: false, directives: MAP_POLICY_DIRECTIVES }),
  );
  router.use(
    serveCompressedStatic(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { setHeaders: setCacheHeader },
    }),
  );
  router.get('/{*clientRoute}', (request, response, next) => {
    if (HASHED_PATH_PATTERN.test(request.path)) return next();
    setCacheHeader(response);
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
