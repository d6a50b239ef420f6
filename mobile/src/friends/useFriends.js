import { listAllFriends } from '../api/friendApi';
import { useResource } from '../data/useResource';

/** All the user's friends of `status`, as `items` in name order. */
export function useFriends(status = 'accepted') {
  return useResource({
    key: ['friends', status],
    load: () => listAllFriends(status),
    refreshOn: ['friend.updated'],
  });
}
