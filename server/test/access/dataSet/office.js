import { createDirectChat, createGroup, sendMessage } from '../../chatFixtures.js';
import { EXPENSE_INPUT, LEAVE_INPUT } from '../../requestFixtures.js';
import { EVENT_INPUT } from '../../scheduleFixtures.js';

export const SHIFT_HOURS = { workStart: '22:00', workEnd: '06:00', weekdays: [1, 2, 3] };
const TODAY_LEAVE = { type: 'leave', start: '2027-03-01T14:00:00+01:00', end: '2027-03-01T18:00:00+01:00' };

export async function addDirectoryRecords({ firm, foreignFirm, users, values, addRecord }) {
  const { admin, author, participant, removed, friend, outsider } = users;
  const memberIds = [author.id, participant.id, removed.id];
  await addRecord('department', (name) => admin.post(`${firm.path}/departments`, { name }));
  await addRecord('foreignDepartment', (name) => outsider.post(`${foreignFirm.path}/departments`, { name }));
  await addRecord('team', (name) => admin.post(`${firm.path}/teams`, { name, memberIds }));
  await addRecord('contact', (name) => admin.post(`${firm.path}/external-contacts`, { name }));
  await addRecord('invitation', (title) =>
    admin.post(`${firm.path}/invitations`, { identifier: friend.email, title }),
  );

  const { items: apps } = await author.get('/market-apps');
  const requestApp = (app) => (reason) =>
    author.post(`${firm.path}/subscription-requests`, { appId: app.id, reason });
  values.marketApp = apps[0].id;
  await addRecord('subscriptionRequest', requestApp(apps[1]));
  await addRecord('subscription', requestApp(apps[2]));
  await admin.post(`/subscription-requests/${values.subscription}/approve`);
}

export async function addRequestRecords({ firm, users: { admin, author, participant }, values, addRecord }) {
  await addRecord('shift', (name) =>
    admin.post(`${firm.path}/shifts`, { ...SHIFT_HOURS, name, memberIds: [] }),
  );
  await addRecord('punch', (note) => author.post(`${firm.path}/punches`, { lat: 48.85, lng: 2.35, note }));
  await addRecord('adjustment', (reason) =>
    admin.post(`${firm.path}/allowances/${author.id}/adjustments`, {
      year: 2027,
      subtype: 'annual',
      days: 5,
      reason,
    }),
  );

  const submitRequest = (input) => (reason) =>
    author.post(`${firm.path}/requests`, { ...input, reason, approverIds: [participant.id] });
  await addRecord('requestFile', (text) => author.uploadFile('note.txt', text));
  await addRecord('request', submitRequest({ ...LEAVE_INPUT, attachments: [values.requestFile] }));
  await addRecord('draft', submitRequest({ ...EXPENSE_INPUT, status: 'draft' }));
  await addRecord('approvedLeave', submitRequest(TODAY_LEAVE));
  await addRecord('approvedExpense', submitRequest(EXPENSE_INPUT));
  await participant.post(`/requests/${values.approvedLeave}/approve`);
  await participant.post(`/requests/${values.approvedExpense}/approve`);
}

export async function addScheduleRecords({ firm, users, values, addRecord }) {
  const { author, participant, colleague, removed } = users;
  const otherIds = [participant.id, removed.id];
  await addRecord('taskFile', (text) => author.uploadFile('note.txt', text));
  const taskInput = {
    assigneeId: participant.id,
    due: EVENT_INPUT.start,
    checklist: [{ text: 'Call' }],
    attachments: [values.taskFile],
  };
  const task = await addRecord('task', (title) => author.post(`${firm.path}/tasks`, { ...taskInput, title }));
  values.item = task.checklist[0].id;

  const eventInput = { ...EVENT_INPUT, attendeeIds: otherIds, repeat: 'weekly', reminderMin: 10 };
  await addRecord('event', (title) => author.post(`${firm.path}/events`, { ...eventInput, title }));
  await author.post(`/events/${values.event}/meeting`);
  await addRecord('foreignEvent', (title) =>
    colleague.post(`${firm.path}/events`, { ...EVENT_INPUT, title }),
  );

  const createMeeting = (start) => (title) =>
    author.post(`${firm.path}/meetings`, { title, start, inviteeIds: otherIds });
  await addRecord('meeting', createMeeting('2027-03-01T09:00:00+01:00'));
  values.roomName = (await addRecord('call', createMeeting(null))).roomName;
}

export async function addChatRecords({ firm, users, values, addRecord }) {
  const { admin, author, participant, colleague, removed } = users;
  const chat = await addRecord('chat', (title) => createGroup(firm, author, [participant, removed], title));
  await addRecord('messageFile', (text) => author.uploadFile('note.txt', text));
  await addRecord('message', (body) =>
    sendMessage(author, chat, body, { attachment: { fileId: values.messageFile } }),
  );
  const foreignChat = await addRecord('foreignChat', () => createDirectChat(firm, colleague, admin));
  await addRecord('foreignMessage', (body) => sendMessage(colleague, foreignChat, body));
}
