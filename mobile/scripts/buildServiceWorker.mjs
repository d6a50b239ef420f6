import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { APP_DIRECTORY } from './expoCli.mjs';

const PRECACHED_FILE_PATTERN = /^index\.html$|\.(js|css)$|\b(Inter-|MaterialCommunityIcons|logo\.)/;

export async function buildServiceWorker(outputDirectory) {
  const manifest = readdirSync(outputDirectory, { recursive: true })
    .filter((fileName) => PRECACHED_FILE_PATTERN.test(fileName))
    .map((fileName) => ({
      url: encodeURI(`/${fileName.split(path.sep).join('/')}`),
      // Every other file has a content hash in its name, so the browser's HTTP cache can supply it.
      revision:
        fileName === 'index.html' ? hash('sha256', readFileSync(path.join(outputDirectory, fileName))) : null,
    }));
  await build({
    entryPoints: [path.join(APP_DIRECTORY, 'web/serviceWorker.js')],
    outfile: path.join(outputDirectory, 'service-worker.js'),
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifest) },
    bundle: true,
    minify: true,
  });
}
