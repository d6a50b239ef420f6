import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../feedback/confirmation';
import { useCallStore } from '../../meetings/callStore';
import { useCurrentUser } from '../../session/sessionStore';
import { CallControls } from './CallControls';
import { CallNotices } from './CallNotices';
import { TileGrid } from './TileGrid';

export function CallStage({ meeting, session, onLeft }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const participants = useCallStore((state) => state.participants);
  const devices = useCallStore((state) => state.devices);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const remoteTiles = participants
    .filter(({ userId }) => userId !== user.id)
    .map((participant) => ({ ...participant, isLocal: false }));
  const localTile = {
    userId: user.id,
    name: user.name,
    avatarUrl: user.avatarUrl,
    devices,
    isConnected: true,
    isLocal: true,
  };

  async function confirmLeaving() {
    const endsForOthers = meeting?.hostId === user.id && (remoteTiles.length > 0 || !meeting.isInstant);
    const label = t('meetings.end');
    const question = {
      title: label,
      message: t('call.hostLeaveWarning'),
      confirmLabel: label,
      isDestructive: true,
    };
    if (endsForOthers && !(await confirmAction(question))) return;
    session.leaveCall();
    onLeft();
  }

  return (
    <>
      <CallNotices meeting={meeting} session={session} isAlone={remoteTiles.length === 0} />
      <TileGrid remoteTiles={remoteTiles} localTile={localTile} />
      <CallControls session={session} onLeave={confirmLeaving} />
    </>
  );
}
