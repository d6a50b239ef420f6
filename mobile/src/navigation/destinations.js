/** The tabs, in order. `name` is the route's file under (tabs). */
export const DESTINATIONS = [
  { name: 'index', href: '/', icon: 'view-dashboard-outline', labelKey: 'tabs.workbench' },
  { name: 'messages', href: '/messages', icon: 'message-text-outline', labelKey: 'tabs.messages' },
  { name: 'contacts', href: '/contacts', icon: 'account-multiple-outline', labelKey: 'tabs.contacts' },
  { name: 'it', href: '/it', icon: 'lifebuoy', labelKey: 'tabs.it' },
  { name: 'me', href: '/me', icon: 'account-circle-outline', labelKey: 'tabs.me' },
];

// The first path segments of each tab's screens. All others belong to the Workbench.
const TAB_SEGMENTS = {
  messages: ['messages', 'chats'],
  contacts: ['contacts', 'departments', 'external-contacts', 'friends', 'members', 'teams'],
  it: ['it', 'alerts', 'desk', 'devices', 'diagnose', 'help', 'recommendations', 'stations', 'tickets'],
  me: ['me', 'admin', 'my-qr', 'orders', 'settings'],
};

const CONTACT_FORM_PATHS = ['/admin/department', '/admin/external-contact', '/admin/team'];

export function getTabName(pathname) {
  if (CONTACT_FORM_PATHS.includes(pathname)) return 'contacts';
  const segment = pathname.split('/')[1];
  return Object.keys(TAB_SEGMENTS).find((name) => TAB_SEGMENTS[name].includes(segment)) ?? 'index';
}
