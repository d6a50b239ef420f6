import { create } from 'zustand';
import { TrackView } from './TrackView';

export const useVideoTrackStore = create(() => ({
  localTrack: null,
  isFrontCamera: true,
  tracksByUserId: {},
}));

export function VideoView({ userId, isLocal, fit }) {
  const track = useVideoTrackStore((state) => (isLocal ? state.localTrack : state.tracksByUserId[userId]));
  const isMirrored = useVideoTrackStore((state) => isLocal && state.isFrontCamera);
  return track ? <TrackView track={track} fit={fit} isMirrored={isMirrored} isOnTop={isLocal} /> : null;
}
