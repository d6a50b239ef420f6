import { getMediaLimits, getMeeting, listIncomingCalls, listMeetings } from '../api/meetingApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['meeting.updated'];

export function useMeetings(view) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['meetings', view],
    load: ({ cursor }) => listMeetings(enterprise.id, { view, cursor }),
    refreshOn,
  });
}

export function useMeeting(meetingId, options) {
  return useResource({
    key: ['meeting', meetingId],
    load: () => getMeeting(meetingId),
    refreshOn,
    ...options,
  });
}

export function useIncomingCalls() {
  return useResource({ key: ['incomingCalls'], load: listIncomingCalls, refreshOn, isTransient: true });
}

export function useMediaLimits() {
  return useResource({ key: ['meetingLimits'], load: getMediaLimits });
}
