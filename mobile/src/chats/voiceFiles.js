import { getAuthorizedSource, getFilePath } from '../api/fileApi';

/** Phones record AAC in an MP4 container, which every platform plays. */
export async function prepareRecording(uri) {
  return { uri, name: 'voice.m4a', type: 'audio/mp4' };
}

/** Resolves with an expo-audio source for the server's file `fileId`. */
export async function loadVoiceSource(fileId) {
  return getAuthorizedSource(getFilePath(fileId));
}
