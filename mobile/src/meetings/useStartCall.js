import { router } from 'expo-router';
import { createMeeting } from '../api/meetingApi';
import { useSubmit } from '../data/useSubmit';

export function openCallScreen(meetingId) {
  router.navigate(`/meetings/${meetingId}/call`);
}

/** A useSubmit of `{ enterpriseId, inviteeIds, mode, title }` that rings the invitees and opens the call. */
export function useStartCall() {
  return useSubmit(({ enterpriseId, ...input }) => createMeeting(enterpriseId, input), {
    onSuccess: (meeting) => openCallScreen(meeting.id),
  });
}
