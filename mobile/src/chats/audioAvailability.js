import { useEffect } from 'react';
import { Platform } from 'react-native';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { useCallStore } from '../meetings/callStore';

// On a phone, a voice message changes the audio session, which would cut the microphone of a call.
const selectIsAudioInUse = ({ session }) => Platform.OS !== 'web' && session !== null;

/** Returns false, and says why, while a call holds the audio session. */
export function checkAudioAvailable() {
  const isInCall = selectIsAudioInUse(useCallStore.getState());
  if (isInCall) showErrorToast(i18n.t('chats.audioInUse'));
  return !isInCall;
}

/** Calls `onInterrupt` when a call takes the audio session. */
export function useAudioInterruption(onInterrupt) {
  const isInCall = useCallStore(selectIsAudioInUse);
  useEffect(() => {
    if (isInCall) onInterrupt();
  }, [isInCall, onInterrupt]);
}
