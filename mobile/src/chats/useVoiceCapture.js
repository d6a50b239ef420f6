import { MAX_VOICE_DURATION_MS } from '@daybench/rules/chats/messageSchemas';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { createRandomId } from '../api/randomId';
import { setRecordingMode } from '../device/audioMode';
import { offerAppSettings } from '../device/systemSettings';
import { i18n } from '../i18n/i18n';
import { checkAudioAvailable } from './audioAvailability';
import { prepareRecording } from './voiceFiles';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const STATUS_INTERVAL_MS = 250;

/** Resolves with whether recording is allowed, and offers the settings when it is not. */
export async function requestMicrophone() {
  if (!checkAudioAvailable()) return false;
  if ((await requestRecordingPermissionsAsync()).granted) return true;
  await offerAppSettings({
    title: i18n.t('chats.attachmentKinds.voice'),
    message: i18n.t('chats.microphoneDenied'),
  });
  return false;
}

/** Records while the component is mounted. `finishRecording()` resolves with the recording as a local file. */
export function useVoiceCapture(onError) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const { durationMillis } = useAudioRecorderState(recorder, STATUS_INTERVAL_MS);
  const isRecordingRef = useRef(false);
  const isAtLimit = durationMillis >= MAX_VOICE_DURATION_MS;
  const reportError = useEffectEvent(onError);

  // A layout effect, because its cleanup must run before expo-audio releases the recorder in a passive one.
  useLayoutEffect(() => {
    let isMounted = true;
    async function startRecording() {
      await setRecordingMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
      if (isMounted) isRecordingRef.current = true;
      else await recorder.stop();
    }
    startRecording().catch(() => isMounted && reportError());
    return () => {
      isMounted = false;
      // The recording is being discarded, so a failure to stop it has nothing to report.
      Promise.allSettled([isRecordingRef.current && recorder.stop(), setRecordingMode(false)]);
    };
  }, [recorder]);

  useEffect(() => {
    if (isAtLimit && isRecordingRef.current) recorder.pause();
  }, [isAtLimit, recorder]);

  async function finishRecording() {
    const durationMs = Math.min(Math.ceil(recorder.getStatus().durationMillis), MAX_VOICE_DURATION_MS);
    isRecordingRef.current = false;
    await recorder.stop();
    return { key: createRandomId(), durationMs, ...(await prepareRecording(recorder.uri)) };
  }

  return { durationMs: durationMillis, finishRecording };
}
