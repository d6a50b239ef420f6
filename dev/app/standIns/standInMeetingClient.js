import { Platform } from 'react-native';

const resolveImmediately = async () => {};

/** A MeetingClient that opens no device and no connection. Each video tile shows `VideoView`. */
export function createStandInMeetingClient(VideoView) {
  const listeners = new Set();
  const isWeb = Platform.OS === 'web';

  function emitEvent(event) {
    for (const listener of listeners) listener(event);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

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
