import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CallFrame } from '../../../../src/components/calls/CallFrame';
import { CallHeader } from '../../../../src/components/calls/CallHeader';
import { CallMessage } from '../../../../src/components/calls/CallMessage';
import { CallStage } from '../../../../src/components/calls/CallStage';
import { canRejoin, startCallSession } from '../../../../src/meetings/callSession';
import { useCallStore } from '../../../../src/meetings/callStore';
import { useMeeting } from '../../../../src/meetings/meetingResources';
import { describeCallOutcome } from '../../../../src/meetings/meetingText';
import { goBack } from '../../../../src/navigation/navigationActions';
import { useServices } from '../../../../src/services/servicesContext';

export default function CallScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { meetingId } = useLocalSearchParams();
  const meeting = useMeeting(meetingId).data;
  const session = useCallStore((state) => state.session);
  const outcome = useCallStore((state) => state.outcome);
  const isCurrentCall = useCallStore((state) => state.meetingId === meetingId);
  const closeScreen = () => goBack(`/meetings/${meetingId}`);

  // A layout effect, so that the outcome of the previous call is never painted.
  useLayoutEffect(() => {
    if (!useCallStore.getState().session) startCallSession(services, meetingId);
  }, [services, meetingId]);

  function joinCall() {
    session?.leaveCall();
    startCallSession(services, meetingId);
  }

  function renderBody() {
    if (session && isCurrentCall)
      return <CallStage meeting={meeting} session={session} onLeft={closeScreen} />;
    if (session)
      return <CallMessage message={t('call.inAnotherCall')} onJoin={joinCall} onClose={closeScreen} />;
    if (!isCurrentCall) return <CallMessage message={t('call.outcomes.left')} onClose={closeScreen} />;
    return (
      <CallMessage
        message={describeCallOutcome(outcome, t)}
        onJoin={canRejoin(outcome) ? joinCall : undefined}
        onClose={closeScreen}
      />
    );
  }

  return (
    <CallFrame>
      <CallHeader meeting={meeting} isActive={isCurrentCall && session !== null} onMinimize={closeScreen} />
      {renderBody()}
    </CallFrame>
  );
}
