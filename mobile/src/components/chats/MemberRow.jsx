import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';

export function MemberRow({ member: { name, avatarUrl }, ...props }) {
  return (
    <ListRow title={name} leading={<NameAvatar name={name} avatarUrl={avatarUrl} size={40} />} {...props} />
  );
}
