import { Icon } from '../ui/Icon';

// Icons, because not every device has an emoji font.
const ICON_PROPS = {
  '👍': { name: 'thumb-up', tone: 'primary' },
  '❤️': { name: 'heart', tone: 'error' },
  '😂': { name: 'emoticon-lol', tone: 'warning' },
  '🎉': { name: 'party-popper', tone: 'secondary' },
  '🙏': { name: 'hands-pray', tone: 'warning' },
  '✅': { name: 'check-circle', tone: 'success' },
};

export function ReactionIcon({ emoji, size }) {
  return <Icon {...ICON_PROPS[emoji]} size={size} />;
}
