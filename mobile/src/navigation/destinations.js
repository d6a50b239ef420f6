/** The tabs, in order. `name` is the route's file under (tabs). */
export const DESTINATIONS = [
  { name: 'index', href: '/', icon: 'view-dashboard-outline', labelKey: 'tabs.workbench' },
  { name: 'messages', href: '/messages', icon: 'message-text-outline', labelKey: 'tabs.messages' },
  { name: 'contacts', href: '/contacts', icon: 'account-multiple-outline', labelKey: 'tabs.contacts' },
  { name: 'it', href: '/it', icon: 'lifebuoy', labelKey: 'tabs.it' },
  { name: 'me', href: '/me', icon: 'account-circle-outline', labelKey: 'tabs.me' },
];
