import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFriends } from '../../friends/friendResources';
import { getFriendChip } from '../../friends/friendStatus';
import { EntryRow } from '../contacts/EntryRow';
import { ResourceList } from '../ui/ResourceList';

/** Pending requests, then friends. */
export function FriendList(rowProps) {
  const { t } = useTranslation();
  const requests = useFriends('pending');
  const friends = useFriends();

  function renderFriend(friend) {
    const chip = friend.status === 'pending' && getFriendChip(friend, t);
    return <EntryRow entry={{ ...friend, kind: 'friend', id: friend.userId }} chip={chip} {...rowProps} />;
  }

  return (
    <ResourceList
      resource={{ ...friends, reload: () => Promise.all([requests.reload(), friends.reload()]) }}
      items={[...requests.items, ...friends.items]}
      getKey={({ userId, status }) => `${status}/${userId}`}
      renderItem={renderFriend}
      empty={{
        icon: 'account-heart-outline',
        message: t('friends.empty'),
        actionLabel: t('qr.scan'),
        onAction: () => router.push('/scan'),
      }}
    />
  );
}
