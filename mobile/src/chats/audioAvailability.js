import { Platform } from 'react-native';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { useCallStore } from '../meetings/callStore';

/** Returns false, and says why, during a call on a phone: changing the audio session would cut its microphone. */
export function checkAudioAvailable() {
  const isInCall = Platform.OS !== 'web' && useCallStore.getState().session !== null;
  if (isInCall) showErrorToast(i18n.t('chats.audioInUse'));
  return !isInCall;
}
