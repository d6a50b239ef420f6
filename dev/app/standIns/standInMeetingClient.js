import { createEventEmitter } from '@daybench/adapters/eventEmitter';
import { Platform } from 'react-native';

const resolveImmediately = async () => {};

/** A MeetingClient that opens no device and no connection. Each video tile shows `VideoView`. */
export function createStandInMeetingClient(VideoView) {
  const { emitEvent, subscribe } = createEventEmitter();
  const isWeb = Platform.OS === 'web';

  return {
    canShareScreen: isWeb,
    canFlipCamera: !isWeb,
    hasEarpiece: !isWeb,
    join: async () => emitEvent({ type: 'status', status: 'connected' }),
    leave: resolveImmediately,
    setMute: resolveImmediately,
    setCamera: resolveImmediately,
    setScreenShare: resolveImmediately,
    flipCamera: resolveImmediately,
    setSpeaker: resolveImmediately,
    emitEvent,
    subscribe,
    VideoView,
  };
}
