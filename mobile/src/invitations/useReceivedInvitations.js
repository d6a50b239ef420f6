import { listReceivedInvitations } from '../api/invitationApi';
import { useResource } from '../data/useResource';

export function useReceivedInvitations() {
  return useResource({
    key: ['receivedInvitations'],
    load: listReceivedInvitations,
    refreshOn: ['invitation.updated'],
  });
}
