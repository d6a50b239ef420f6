import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudioInterruption } from '../../chats/audioAvailability';
import { showErrorToast } from '../../feedback/toasts';
import { VoiceControls } from './VoiceControls';

/** Plays `source` from the moment that it is mounted. */
export function VoicePlayback({ source, durationMs, onEnd }) {
  const { t } = useTranslation();
  const player = useAudioPlayer(source, { updateInterval: 200 });
  const { playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);
  useAudioInterruption(onEnd);

  useEffect(() => {
    player.play();
  }, [player]);

  useEffect(() => {
    if (error) showErrorToast(t('chats.playbackFailed'));
    if (error || didJustFinish) onEnd();
  }, [didJustFinish, error, onEnd, t]);

  return (
    <VoiceControls
      durationMs={durationMs}
      positionMs={currentTime * 1000}
      isPlaying={playing}
      onToggle={() => (playing ? player.pause() : player.play())}
    />
  );
}
