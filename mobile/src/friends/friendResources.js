import { getFriend, listAllFriends } from '../api/friendApi';
import { useResource } from '../data/useResource';
import { isIncomingRequest } from './friendStatus';

const refreshOn = ['friend.updated'];

/** All the user's friends of `status`, as `items` in name order. */
export function useFriends(status = 'accepted') {
  return useResource({
    key: ['friends', status],
    load: () => listAllFriends(status),
    refreshOn,
  });
}

export function useFriend(userId) {
  return useResource({ key: ['friend', userId], load: () => getFriend(userId), refreshOn });
}

export function useIncomingRequestCount() {
  return useFriends('pending').items.filter(isIncomingRequest).length;
}
