// By the first segment of the path that a notification opens.
const SEGMENT_ICONS = {
  alerts: 'alert-outline',
  events: 'calendar-blank-outline',
  friends: 'account-heart-outline',
  help: 'face-agent',
  market: 'storefront-outline',
  meetings: 'video-outline',
  members: 'account-outline',
  requests: 'clipboard-check-outline',
  tasks: 'checkbox-marked-circle-outline',
  tickets: 'lifebuoy',
};

export function getNotificationIcon({ path }) {
  return SEGMENT_ICONS[path.split(/[/?]/)[1]] ?? 'bell-outline';
}
