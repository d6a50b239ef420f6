import { getMarkerText } from '../recordViewers.js';
import { addDeviceRecords, addHelpRecords, addTicketRecords } from './itService.js';
import { addChatRecords, addDirectoryRecords, addRequestRecords, addScheduleRecords } from './office.js';
import { addAccountRecords, createPeople } from './people.js';

const PARTS = [
  addAccountRecords,
  addDirectoryRecords,
  addRequestRecords,
  addScheduleRecords,
  addChatRecords,
  addDeviceRecords,
  addTicketRecords,
  addHelpRecords,
];

/** Fills `server` with one record of each kind. Returns `users` by role, and `values`, mostly ids, by name. */
export async function createDataSet(server) {
  const people = await createPeople(server);
  const { firm, provider, users, values } = people;

  async function addRecord(name, createRecord) {
    const record = await createRecord(getMarkerText(name));
    values[name] = record.id;
    return record;
  }

  for (const addRecords of PARTS) await addRecords({ ...people, server, addRecord });
  await firm.admin.delete(`${firm.path}/members/${users.removed.id}`);
  // Appointed last: an agent is notified of each new ticket, and rightly sees it until it is assigned.
  await provider.admin.patch(`${provider.path}/members/${users.unassignedAgent.id}`, { role: 'agent' });
  values.inviteCode = (await firm.admin.get(firm.path)).inviteCode;
  return { users, values };
}
