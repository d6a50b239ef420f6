import { buildStoredSession } from '../../server/test/storedSession.js';
import { startTestServer } from '../../server/test/testServer.js';

// The server runs in its own process, because Jest's module system cannot load it.

const server = await startTestServer({ hasSample: true, isClockFrozen: false });
const sessions = {};
for (const [person, { id }] of Object.entries(server.sample.people)) {
  sessions[person] = await buildStoredSession(server, await server.signIn(id));
}
process.send({ url: server.url, screens: server.sample.screens, sessions });
process.on('disconnect', () => server.destroy());
