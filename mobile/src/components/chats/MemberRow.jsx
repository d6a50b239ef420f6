import { ListRow } from '../ui/ListRow';
import { PersonAvatar } from '../ui/PersonAvatar';

export function MemberRow({ member: { name, avatarUrl }, ...props }) {
  return (
    <ListRow title={name} leading={<PersonAvatar name={name} avatarUrl={avatarUrl} size={40} />} {...props} />
  );
}
