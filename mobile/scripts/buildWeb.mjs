import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildServiceWorker } from './buildServiceWorker.mjs';
import { APP_DIRECTORY, runExpo } from './expoCli.mjs';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|ttf|wasm)$/;

/** The first screen waits for scripts only. The highest quality would take a minute on the fonts and the map. */
function getBrotliOptions(filePath) {
  const quality = filePath.endsWith('.js') ? constants.BROTLI_MAX_QUALITY : 6;
  return { params: { [constants.BROTLI_PARAM_QUALITY]: quality } };
}

/** Browsers accept Brotli only over HTTPS, so gzip is written too. */
async function writeCompressedCopies(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, getBrotliOptions(filePath)));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
await buildServiceWorker(OUTPUT_DIRECTORY);
const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map((fileName) => writeCompressedCopies(path.join(OUTPUT_DIRECTORY, fileName))),
);
