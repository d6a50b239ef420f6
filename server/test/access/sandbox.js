import { vi } from 'vitest';
import { openSocketClient } from '../socketClient.js';
import { startTestServer } from '../testServer.js';
import { buildCall, sendFrameCall, sendHttpCall } from './calls.js';
import { createDataSet } from './dataSet/index.js';
import { SIGNED_IN } from './roles.js';

/** The real server with the data set and a socket for each role. Each trial is rolled back, so all share it. */
export async function startSandbox() {
  const server = await startTestServer();
  // Mail stays in the outbox, where a trial reads it and a rollback removes it.
  const holdMail = () => vi.spyOn(server.context.services.mail, 'deliverDueMail').mockResolvedValue();
  holdMail();
  const { users, values } = await createDataSet(server);
  await server.context.write(() => server.context.database.exec('DELETE FROM mail_outbox'));
  const clientsByRole = new Map();

  async function getSocketClient(role) {
    if (role === 'signedOut') return openSocketClient(server.url);
    if (!clientsByRole.has(role)) clientsByRole.set(role, await users[role].openSocket());
    return clientsByRole.get(role);
  }

  async function sendCall(role, call) {
    if (call.method === 'FRAME') return sendFrameCall(await getSocketClient(role), call);
    return sendHttpCall(server.url, call.token ?? users[role]?.token, call);
  }

  /** Resolves with `{ role, type, data }` for each event since the last call of this function. */
  async function takeEvents() {
    const takeRoleEvents = async ([role, { frames, closeCode, sendFrame }]) => {
      const isClosed = await Promise.race([
        sendFrame('ping').then(({ type }) => type === 'error'),
        closeCode,
      ]);
      if (isClosed) clientsByRole.delete(role);
      return frames
        .splice(0)
        .filter(({ type }) => type.includes('.'))
        .map((frame) => ({ role, ...frame }));
    };
    return (await Promise.all(Array.from(clientsByRole, takeRoleEvents))).flat();
  }

  /** Lists `{ role, text }` for all the mail of each role. */
  function listMail() {
    const selectText = server.context.database
      .prepare("SELECT group_concat(subject || ' ' || body) FROM mail_outbox WHERE recipient = ?")
      .pluck();
    return SIGNED_IN.map((role) => ({ role, text: selectText.get(users[role].email) ?? '' }));
  }

  /** Makes the `setUpCalls` of a row, resolves with the result of `runTrial()`, and undoes all changes. */
  async function runAndRollBack({ setUpCalls }, runTrial) {
    const { database, services, write } = server.context;
    database.exec('BEGIN');
    try {
      if (setUpCalls) {
        for (const [role, row] of setUpCalls) await sendCall(role, buildCall(row, values));
        await takeEvents();
      }
      return await runTrial();
    } finally {
      await write(() => services.calls.closeRoom(values.call));
      database.exec('ROLLBACK');
    }
  }

  function endMemberships(role) {
    const { services, write } = server.context;
    const { id } = users[role];
    return write(() => {
      for (const enterpriseId of services.members.listEnterpriseIds(id))
        services.memberships.deactivateMember(enterpriseId, id);
    });
  }

  /** Resets the rate limits, which are in memory. */
  async function restartServer() {
    await server.stop();
    clientsByRole.clear();
    await server.start();
    holdMail();
  }

  return {
    server,
    users,
    values,
    sendCall,
    connectAll: () => Promise.all(SIGNED_IN.map(getSocketClient)),
    takeEvents,
    listMail,
    runAndRollBack,
    endMemberships,
    restartServer,
  };
}
