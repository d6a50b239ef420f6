import { networkInterfaces } from 'node:os';
import QRCode from 'qrcode';
import { spawnExpo } from '../mobile/scripts/expoCli.mjs';
import { SAMPLE_COMPANIES } from './sample/sampleCompanies.js';
import { startDevServer } from './server/devServer.js';
import { startToolsServer } from './tools/toolsServer.js';

const API_PORT = Number(process.env.DEV_API_PORT ?? 3000);
const TOOLS_PORT = Number(process.env.DEV_TOOLS_PORT ?? 3001);
const APP_PORT = Number(process.env.DEV_APP_PORT ?? 8081);

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

function printSamplePeople() {
  for (const { name, people } of Object.values(SAMPLE_COMPANIES)) {
    console.log(name);
    for (const { email, title, role } of Object.values(people))
      console.log(`  ${email.padEnd(32)}${title} (${role})`);
  }
}

const appUrl = `http://localhost:${APP_PORT}`;
const devServer = await startDevServer({
  host: '0.0.0.0',
  port: API_PORT,
  appUrl,
  dataDirectory: `${import.meta.dirname}/data`,
});
await startToolsServer(devServer, TOOLS_PORT);

const lanAddress = process.env.DEV_LAN_ADDRESS ?? findLanAddress();
const phoneUrl = `exp://${lanAddress}:${APP_PORT}`;
console.log(await QRCode.toString(phoneUrl, { type: 'terminal', small: true }));
printSamplePeople();
console.log(`
Web app     ${appUrl}
Phone       ${phoneUrl} (scan the QR code with Expo Go)
Tools page  http://127.0.0.1:${TOOLS_PORT}
API         http://localhost:${API_PORT}/api/v1

Sign in with an address above, or any new one. Its code appears here and on the tools page.
`);

const expo = spawnExpo(['start', '--port', String(APP_PORT)], {
  cwd: `${import.meta.dirname}/app`,
  env: { EXPO_PUBLIC_DEV_API_PORT: String(API_PORT), REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', async (exitCode) => {
  await devServer.stop();
  process.exit(exitCode ?? 0);
});
