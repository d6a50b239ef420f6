const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const OUTPUT_PATH = path.join(__dirname, '../assets/generated/stationMap.html');

function bundleSource(fileName) {
  const entryPoints = [path.join(__dirname, '../map', fileName)];
  const options = { bundle: true, minify: true, write: false, target: 'es2020', loader: { '.png': 'empty' } };
  return buildSync({ entryPoints, ...options }).outputFiles[0].text;
}

/** Assembles the station map as one file, because a page loaded from file:// cannot fetch another. */
function buildMapPage() {
  const html = `<!doctype html><html><head><meta charset="utf-8"><title>Daybench</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><style>${bundleSource('mapPage.css')}</style></head>
<body><div id="map"></div><script>${bundleSource('mapPage.js')}</script></body></html>`;
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, html);
}

module.exports = { buildMapPage };
