/** Describes the device of `alert` for the checks of `services.deviceAccess`. */
export function toAlertSubject({ enterpriseId, deviceId, device, ownerId }) {
  return { enterpriseId, deviceId, deviceName: device, ownerId };
}
