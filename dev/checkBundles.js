import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../mobile/scripts/expoCli.mjs';

// Exports the production bundles, and proves from their source maps that none holds dev or test code.

const PLATFORMS = ['web', 'ios', 'android'];
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|e2e|bench|\w+\/test)\//;
const ADAPTER_SOURCE = '/adapters/realtime/socketRealtime.js';

async function listSources(bundleDirectory) {
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const mapTexts = await Promise.all(
    mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
  );
  return mapTexts.flatMap((text) => JSON.parse(text).sources);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'daybench-bundles-'));
try {
  // Minifying and bytecode add nothing to this check, and the bytecode compiler does not run on Arm Linux.
  await runExpo([
    'export',
    '--platform',
    'all',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) {
    const sources = await listSources(path.join(outputDirectory, '_expo/static/js', platform));
    // Guards the pattern above against a change in how source paths are written.
    if (!sources.includes(ADAPTER_SOURCE)) throw new Error(`The ${platform} bundle lacks ${ADAPTER_SOURCE}`);
    const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or tests`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
