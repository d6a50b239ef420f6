import { SELECT_TICKETS, toDeviceKey } from './ticketStore.js';

export function createDeviceTicketStore(database) {
  const selectByDeviceId = database.prepare(
    `${SELECT_TICKETS} WHERE device_id = ? ORDER BY number DESC LIMIT ?`,
  );
  const partiesQuery = `
    SELECT enterprise_id AS enterpriseId, requester_id AS requesterId, agent_id AS agentId,
      ended_at IS NULL AS isActive
    FROM tickets`;
  // The unary plus keeps the planner on the device's index.
  const selectParties = database.prepare(`
    ${partiesQuery} WHERE +enterprise_id = :enterpriseId AND device_id = :deviceId
    UNION ${partiesQuery} WHERE enterprise_id = :enterpriseId AND device_key = :deviceKey`);
  const selectOpenDevices = database.prepare(`
    SELECT DISTINCT device_id AS deviceId, device FROM tickets
    WHERE enterprise_id = ? AND requester_id = ? AND ended_at IS NULL`);
  const countByDevice = database.prepare(`
    SELECT device_id AS deviceId, device, count(*) AS count FROM tickets
    WHERE enterprise_id = ? AND created_at >= ? AND status <> 'cancelled'
    GROUP BY coalesce(device_id, device_key)`);

  return {
    listLatestTickets: (deviceId, limit) => selectByDeviceId.all(deviceId, limit),
    /** The distinct requester and agent pairs of the tickets that name a device by id or by name. */
    listParties: (enterpriseId, { deviceId = null, deviceName }) =>
      selectParties.all({ enterpriseId, deviceId, deviceKey: toDeviceKey(deviceName ?? '') }),
    listOpenTicketDevices: (enterpriseId, userId) => selectOpenDevices.all(enterpriseId, userId),
    countTicketsByDevice: (enterpriseId, since) => countByDevice.all(enterpriseId, since),
  };
}
