export function isIncomingRequest({ status, requesterId, userId }) {
  return status === 'pending' && requesterId === userId;
}

/** Returns the props of the StatusTag for `friend`. */
export function getFriendChip(friend, t) {
  if (friend.status === 'accepted') return { label: t('contacts.kinds.friend'), tone: 'success' };
  return isIncomingRequest(friend)
    ? { label: t('friends.incoming'), tone: 'primary' }
    : { label: t('friends.outgoing'), tone: 'neutral' };
}
