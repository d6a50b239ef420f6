import { MAX_DEVICE_COUNT } from '@daybench/rules/devices/deviceSchemas';
import { buildSearchText } from '@daybench/rules/searchText';
import { toIso } from '@daybench/rules/time';
import { encodeSearchTerms } from '../members/nameSearch.js';
import { ApiError, FieldError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { toDeviceKey } from './deviceKey.js';
import { createDeviceStore } from './deviceStore.js';

function toSubject({ id, enterpriseId, name, ownerId }) {
  return { enterpriseId, deviceId: id, deviceName: name, ownerId };
}

export function createDeviceService({ database, clock, hooks, realtime, services }) {
  const store = createDeviceStore(database);
  const { deviceAccess } = services;

  hooks.on('member.left', ({ enterpriseId, userId }) => store.clearOwner(enterpriseId, userId));

  function findDevice(enterpriseId, deviceId) {
    const device = store.findDevice(deviceId);
    return device?.enterpriseId === enterpriseId ? device : undefined;
  }

  /** Matches `name` against each device's name and hostname. */
  function findDeviceByName(enterpriseId, name) {
    return store.findByKey(enterpriseId, toDeviceKey(name));
  }

  function viewDevice(user, deviceId) {
    const device = store.findDevice(deviceId);
    if (!device) throw new NotFoundError();
    return { ...device, ...deviceAccess.requireViewer(user, toSubject(device)) };
  }

  function getHistory(user, deviceId) {
    const device = viewDevice(user, deviceId);
    return {
      tickets: services.deviceTickets.listDeviceTickets(user, toSubject(device)),
      alerts: services.alerts.listDeviceAlerts(user, device),
    };
  }

  /** A manager gets the whole register, and any other member the devices that they own. */
  function listDevices(user, enterpriseId, { q, cursor, limit }) {
    const { isManager } = deviceAccess.requireListAccess(user, enterpriseId);
    const [afterKey] = decodeCursor(cursor, ['']);
    const filter = { enterpriseId, ownerId: isManager ? null : user.id, terms: encodeSearchTerms(q) };
    return buildPage(store.listDevices({ ...filter, afterKey, limit }), limit, ({ name }) => [
      toDeviceKey(name),
    ]);
  }

  function assertUniqueNames(device) {
    for (const field of ['name', 'hostname']) {
      const match = device[field] && findDeviceByName(device.enterpriseId, device[field]);
      if (match && match.id !== device.id)
        throw new FieldError(field, 'deviceNameTaken', { name: match.name });
    }
  }

  function publishChange(device) {
    const { id, enterpriseId } = device;
    realtime.publishEvent(deviceAccess.listViewerIds(toSubject(device)), 'device.updated', {
      id,
      enterpriseId,
    });
  }

  function saveDevice(user, device) {
    if (device.ownerId)
      services.members.assertActiveMembers(device.enterpriseId, [device.ownerId], 'ownerId');
    assertUniqueNames(device);
    const keyedDevice = {
      ...device,
      nameKey: toDeviceKey(device.name),
      hostnameKey: device.hostname && toDeviceKey(device.hostname),
    };
    store.upsertDevice({ ...keyedDevice, searchText: buildSearchText([device.name, device.hostname]) });
    hooks.emit('device.saved', keyedDevice);
    publishChange(device);
    return viewDevice(user, device.id);
  }

  function createDevice(user, enterpriseId, input) {
    deviceAccess.requireManager(user, enterpriseId);
    if (store.countDevices(enterpriseId) >= MAX_DEVICE_COUNT)
      throw new ApiError(422, 'tooManyDevices', { values: { limit: MAX_DEVICE_COUNT } });
    return saveDevice(user, { ...input, id: createId(), enterpriseId, createdAt: toIso(clock.now()) });
  }

  function getEditableDevice(user, deviceId) {
    const device = viewDevice(user, deviceId);
    if (!device.canEdit) throw new ForbiddenError('adminOnly');
    return device;
  }

  function updateDevice(user, deviceId, input) {
    const device = getEditableDevice(user, deviceId);
    // Reaches those who are about to lose access, such as the previous owner.
    publishChange(device);
    return saveDevice(user, { ...device, ...input });
  }

  function deleteDevice(user, deviceId) {
    publishChange(getEditableDevice(user, deviceId));
    store.deleteDevice(deviceId);
  }

  return {
    findDevice,
    findDeviceByName,
    listOwnedNames: store.listOwnedNames,
    viewDevice,
    getHistory,
    listDevices,
    createDevice,
    updateDevice,
    deleteDevice,
  };
}
