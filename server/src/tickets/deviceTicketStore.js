import { toDeviceKey } from '../devices/deviceKey.js';
import { SELECT_TICKETS } from './ticketStore.js';

const NAMES_DEVICE = `number IN (
  SELECT number FROM tickets WHERE device_id = :deviceId
  UNION ALL SELECT number FROM tickets WHERE enterprise_id = :enterpriseId AND device_key = :deviceKey)`;

function toDeviceFilter(enterpriseId, { deviceId = null, deviceName }) {
  return { enterpriseId, deviceId, deviceKey: toDeviceKey(deviceName) };
}

export function createDeviceTicketStore(database) {
  const selectLatestTickets = database.prepare(
    `${SELECT_TICKETS} WHERE ${NAMES_DEVICE} ORDER BY number DESC LIMIT :limit`,
  );
  const selectParties = database.prepare(`
    SELECT DISTINCT enterprise_id AS enterpriseId, requester_id AS requesterId, agent_id AS agentId,
      ended_at IS NULL AS isActive
    FROM tickets WHERE ${NAMES_DEVICE}`);
  const selectOpenDevices = database.prepare(`
    SELECT DISTINCT device_id AS deviceId, device FROM tickets
    WHERE enterprise_id = ? AND requester_id = ? AND ended_at IS NULL`);
  const countByDevice = database.prepare(`
    SELECT device_id AS deviceId, device, count(*) AS count FROM tickets
    WHERE enterprise_id = ? AND created_at >= ? AND status <> 'cancelled'
    GROUP BY coalesce(device_id, device_key)`);

  return {
    listLatestTickets: (enterpriseId, device, limit) =>
      selectLatestTickets.all({ ...toDeviceFilter(enterpriseId, device), limit }),
    /** The distinct requester and agent pairs of the tickets that name a device by id or by name. */
    listParties: (enterpriseId, device) => selectParties.all(toDeviceFilter(enterpriseId, device)),
    listOpenTicketDevices: (enterpriseId, userId) => selectOpenDevices.all(enterpriseId, userId),
    countTicketsByDevice: (enterpriseId, since) => countByDevice.all(enterpriseId, since),
  };
}
