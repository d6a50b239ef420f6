import { sendMessage } from '../../chatFixtures.js';
import { createTicketDriver } from '../../ticketSetup.js';

const TICKET_STATUSES = {
  openTicket: 'open',
  quotedTicket: 'quoted',
  paidTicket: 'paid',
  finishedTicket: 'awaiting_confirm',
  disputedTicket: 'disputed',
  closedTicket: 'closed',
};

export async function addDeviceRecords({
  firm,
  foreignFirm,
  users: { admin, author, outsider },
  values,
  addRecord,
}) {
  const addDevice = (ownerId) => (name) =>
    admin.post(`${firm.path}/devices`, { name, ownerId, type: 'computer', purchaseDate: '2015-01-05' });
  const addAlert = (device) => (text) =>
    admin.post(`${firm.path}/alerts`, { device: device.name, level: 'critical', text });
  await addRecord('alert', addAlert(await addRecord('device', addDevice(author.id))));
  await addRecord('sharedAlert', addAlert(await addRecord('sharedDevice', addDevice(null))));
  await addRecord('foreignDevice', (name) =>
    outsider.post(`${foreignFirm.path}/devices`, { name, type: 'server' }),
  );
  values.alertToken = (await admin.post(`${firm.path}/alert-token`)).token;
  values.recommendation = (await author.get(`${firm.path}/recommendations`)).items[0].id;
}

/** `ticket` is in service and names `device`. It has a photo, a visit, a chat and a remote session. */
export async function addTicketRecords({ firm, users: { author, agent, providerAdmin }, values, addRecord }) {
  const createTicket = createTicketDriver({ firm, requester: author, agent });
  const addTicket = (name, status, input) =>
    addRecord(name, async (text) =>
      author.get(await createTicket(status, { device: text, problem: text, ...input })),
    );
  for (const [name, status] of Object.entries(TICKET_STATUSES)) await addTicket(name, status);
  await providerAdmin.post(`/tickets/${values.disputedTicket}/offer-split`, { refundCents: 6000 });

  await addRecord('ticketFile', (text) => author.uploadFile('note.txt', text));
  await addRecord('agentUpload', (text) => agent.uploadFile('note.txt', text));
  await addTicket('ticket', 'in_service', { deviceId: values.device, photos: [values.ticketFile] });
  const ticketPath = `/tickets/${values.ticket}`;
  await agent.post(`${ticketPath}/visit`, { start: '2027-03-02T10:00:00+01:00' });
  await addRecord('remoteSession', () => agent.post(`${ticketPath}/remote-session`));
  const chat = await addRecord('ticketChat', () => agent.post(`${ticketPath}/chat`));
  await addRecord('ticketMessage', (body) => sendMessage(agent, chat, body));
  await addRecord('transfer', (reference) =>
    providerAdmin.post(`${firm.path}/account/transfers`, { amountCents: 50_000, reference }),
  );
}

export async function addHelpRecords({
  firm,
  users: { author, participant, providerAdmin },
  values,
  addRecord,
}) {
  await providerAdmin.patch('/provider', { staffedHours: [{ weekdays: [1], start: '08:00', end: '18:00' }] });
  const askQuestion = (user) => async (body) => {
    const { id } = await user.post(`${firm.path}/help-chats`);
    return user.post(`/help-chats/${id}/messages`, { body });
  };
  values.article = (await author.get('/help-articles')).items[0].id;
  await addRecord('helpChat', askQuestion(author));
  await author.post(`/help-chats/${values.helpChat}/choice`, { articleId: values.article });
  await addRecord('queuedHelpChat', askQuestion(participant));
  await participant.post(`/help-chats/${values.queuedHelpChat}/hand-off`);
}
