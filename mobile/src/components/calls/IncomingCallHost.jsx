import { useState } from 'react';
import { useCallStore } from '../../meetings/callStore';
import { useIncomingCalls } from '../../meetings/meetingResources';
import { RingingCallDialog } from './RingingCallDialog';

export function IncomingCallHost() {
  const [dismissedIds, setDismissedIds] = useState([]);
  const joinedMeetingId = useCallStore((state) => state.meetingId);
  const meeting = useIncomingCalls().items.find(
    ({ id }) => id !== joinedMeetingId && !dismissedIds.includes(id),
  );
  if (!meeting) return null;
  return (
    <RingingCallDialog
      key={meeting.id}
      meeting={meeting}
      onDismiss={() => setDismissedIds([...dismissedIds, meeting.id])}
    />
  );
}
