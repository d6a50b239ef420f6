import { randomUUID } from 'node:crypto';
import { createApiClient } from '../apiClient.js';
import { OFFICE_POSITION } from '../testServer.js';
import { setUpProvider, TICKET_INPUT } from '../ticketSetup.js';
import { sendFrameOnce } from './singleFrameSocket.js';

const MEMBER_COUNT = 3;
const LOAD_QUOTE_CENTS = 7;
const UPLOAD_REPEAT_COUNT = 200;

export const buildUploadContent = (label) => label.repeat(UPLOAD_REPEAT_COUNT);

/** Creates a firm and a provider on a test server. Returns `{ firm, agent, member, chat }` for each member. */
export async function setUpLoadScenarios(server) {
  const firm = await server.createFirm();
  const agent = await (await setUpProvider(server)).addAgent('Karim Benali');
  const chatInput = { kind: 'direct', enterpriseId: firm.id, memberIds: [firm.admin.id] };
  const scenarios = [];
  for (let index = 0; index < MEMBER_COUNT; index += 1) {
    const member = await firm.addMember(`Member ${index}`);
    scenarios.push({ firm, agent, member, chat: await member.post('/chats', chatInput) });
  }
  return scenarios;
}

/** Each writer stores one record that carries its unique `label`. */
function createWriters({ firm, member, agent, chat }, sendUntilAcknowledged) {
  function postWithRetries(user, path, body) {
    const headers = { 'Idempotency-Key': randomUUID() };
    return sendUntilAcknowledged((url) => createApiClient(url, user.token).post(path, body, headers));
  }

  function sendMessage(label) {
    const frame = { type: 'message.send', data: { chatId: chat.id, clientId: label, body: label } };
    return sendUntilAcknowledged((url) => sendFrameOnce(url, member.token, frame));
  }

  function uploadFile(label) {
    const form = new FormData();
    form.append('file', new Blob([buildUploadContent(label)]), label);
    return postWithRetries(member, '/files', form);
  }

  async function completeTicket(label) {
    const { id } = await postWithRetries(member, `${firm.path}/tickets`, { ...TICKET_INPUT, problem: label });
    await postWithRetries(agent, `/tickets/${id}/quote`, { quoteCents: LOAD_QUOTE_CENTS });
    await postWithRetries(member, `/tickets/${id}/pay`, { quoteCents: LOAD_QUOTE_CENTS });
    await postWithRetries(agent, `/tickets/${id}/start`);
    await postWithRetries(agent, `/tickets/${id}/finish`);
    await postWithRetries(member, `/tickets/${id}/confirm`);
  }

  return {
    tasks: (title) => postWithRetries(firm.admin, `${firm.path}/tasks`, { title, assigneeId: member.id }),
    punches: (note) => postWithRetries(member, `${firm.path}/punches`, { ...OFFICE_POSITION, note }),
    messages: sendMessage,
    uploads: uploadFile,
    payments: completeTicket,
  };
}

/**
 * Writes tasks, punches, messages, uploads and paid tickets concurrently, for each of `scenarios`.
 * `sendUntilAcknowledged(send)` repeats `send(serverUrl)` through the fault under test.
 */
export function startMixedLoad(scenarios, sendUntilAcknowledged) {
  const acknowledgedLabels = { tasks: [], punches: [], messages: [], uploads: [], payments: [] };
  let isStopping = false;

  async function runWriter([kind, writeRecord]) {
    while (!isStopping) {
      const label = randomUUID();
      await writeRecord(label);
      acknowledgedLabels[kind].push(label);
    }
  }

  const writers = scenarios.flatMap((scenario) =>
    Object.entries(createWriters(scenario, sendUntilAcknowledged)),
  );
  const completion = Promise.all(writers.map(runWriter));

  /** Finishes the records in progress. Resolves with the sorted labels of each kind. */
  async function stop() {
    isStopping = true;
    await completion;
    for (const labels of Object.values(acknowledgedLabels)) labels.sort();
    return acknowledgedLabels;
  }

  return { completion, stop };
}
