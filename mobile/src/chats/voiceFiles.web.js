import { TRANSFER_TIMEOUT_MS } from '../api/fileApi';
import { sendCall } from '../api/httpClient';
import { encodeWav } from './wavEncoding';

const SAMPLE_RATE = 16_000;

// One voice message plays at a time, so one download is kept.
let downloadUrl = null;

/** Browsers record WebM, which iOS cannot play, so the recording is converted to WAV. */
export async function prepareRecording(uri) {
  const response = await fetch(uri);
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(
    await response.arrayBuffer(),
  );
  URL.revokeObjectURL(uri);
  const blob = new Blob([encodeWav(audio.getChannelData(0), SAMPLE_RATE)], { type: 'audio/wav' });
  return { uri: URL.createObjectURL(blob), name: 'voice.wav', type: blob.type };
}

/** An audio element cannot send the session's token, so the file is downloaded first. */
export async function loadVoiceSource(fileId) {
  const blob = await sendCall({
    url: `/files/${fileId}`,
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(blob);
  return { uri: downloadUrl };
}
