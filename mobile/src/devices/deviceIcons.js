/** By device type. `account` is a category of help articles only. */
export const DEVICE_ICONS = {
  computer: 'laptop',
  phone: 'cellphone',
  printer: 'printer-outline',
  network: 'wifi',
  server: 'server-outline',
  meeting: 'projector-screen-outline',
  account: 'shield-account-outline',
  other: 'devices',
};
