const { mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(__dirname, '../assets/generated/routeNames.json');

/** Lists the keys of the routes' `require.context`, which the web app needs before it has their code. */
function writeRouteNames() {
  const routeNames = readdirSync(path.join(__dirname, '../app'), { recursive: true })
    .filter((fileName) => fileName.endsWith('.jsx'))
    .map((fileName) => `./${fileName.split(path.sep).join('/')}`);
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, JSON.stringify(routeNames.sort()));
}

module.exports = { writeRouteNames };
