import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CallAgainButton } from '../../../../../src/components/meetings/CallAgainButton';
import { CapacityNotice } from '../../../../../src/components/meetings/CapacityNotice';
import { HostActions } from '../../../../../src/components/meetings/HostActions';
import { InviteeRow } from '../../../../../src/components/meetings/InviteeRow';
import { JoinButton } from '../../../../../src/components/meetings/JoinButton';
import { MeetingSourceLink } from '../../../../../src/components/meetings/MeetingSourceLink';
import { MeetingSummary } from '../../../../../src/components/meetings/MeetingSummary';
import { Panel } from '../../../../../src/components/ui/Panel';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../../src/components/ui/ScrollContent';
import { useMeeting } from '../../../../../src/meetings/meetingResources';
import { useMarkRecordRead } from '../../../../../src/notifications/useMarkRecordRead';
import { useCurrentUser } from '../../../../../src/session/sessionStore';

export default function MeetingScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { meetingId } = useLocalSearchParams();
  const resource = useMeeting(meetingId);
  useMarkRecordRead(`/meetings/${meetingId}`);

  function renderFooter(meeting) {
    if (meeting.status !== 'ended') return <JoinButton meeting={meeting} userId={user.id} />;
    return meeting.isInstant && !meeting.sourceType ? <CallAgainButton meeting={meeting} /> : null;
  }

  function renderMeeting(meeting) {
    const members = [meeting.host, ...meeting.invitees];
    const isEnded = meeting.status === 'ended';
    return (
      <ScrollContent footer={renderFooter(meeting)} onRefresh={resource.reload}>
        <MeetingSummary meeting={meeting} userId={user.id} />
        {!isEnded && <CapacityNotice personCount={members.length} />}
        {!isEnded && meeting.hostId === user.id && (
          <HostActions meeting={meeting} onChanged={resource.setData} />
        )}
        {meeting.sourceType && (
          <MeetingSourceLink sourceType={meeting.sourceType} sourceId={meeting.sourceId} />
        )}
        <Panel isList title={t('meetings.personCount', { count: members.length })}>
          {members.map((member) => (
            <InviteeRow key={member.userId} meeting={meeting} member={member} />
          ))}
        </Panel>
      </ScrollContent>
    );
  }

  return (
    <Screen title={t('meetings.detail')}>
      <ResourceContent resource={resource}>{renderMeeting}</ResourceContent>
    </Screen>
  );
}
