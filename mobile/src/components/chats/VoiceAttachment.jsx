import { useId } from 'react';
import { create } from 'zustand';
import { checkAudioAvailable } from '../../chats/audioAvailability';
import { loadVoiceSource } from '../../chats/voiceFiles';
import { useSubmit } from '../../data/useSubmit';
import { setPlaybackMode } from '../../device/audioMode';
import { SubmitError } from '../ui/SubmitError';
import { VoiceControls } from './VoiceControls';
import { VoicePlayback } from './VoicePlayback';

// One voice message has a player at a time.
const usePlaybackStore = create(() => ({ ownerId: null, source: null }));

const stopPlayback = () => usePlaybackStore.setState({ ownerId: null, source: null });

async function startPlayback({ ownerId, file }) {
  if (!checkAudioAvailable()) return;
  const source = file.id ? await loadVoiceSource(file.id) : { uri: file.uri };
  await setPlaybackMode({ playsInSilentMode: true });
  usePlaybackStore.setState({ ownerId, source });
}

export function VoiceAttachment({ file }) {
  const ownerId = useId();
  const source = usePlaybackStore((state) => (state.ownerId === ownerId ? state.source : null));
  const start = useSubmit(startPlayback);
  if (source) return <VoicePlayback source={source} durationMs={file.durationMs} onEnd={stopPlayback} />;
  return (
    <>
      <VoiceControls
        durationMs={file.durationMs}
        disabled={start.isSubmitting}
        onToggle={() => start.submit({ ownerId, file })}
      />
      <SubmitError submission={start} />
    </>
  );
}
