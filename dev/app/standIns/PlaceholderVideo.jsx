import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

const PLACEHOLDER_VIDEO = require('../assets/placeholder-camera.mp4');

function configurePlayer(player) {
  player.loop = true;
  player.muted = true;
}

export function PlaceholderVideo({ fit }) {
  const player = useVideoPlayer(PLACEHOLDER_VIDEO, configurePlayer);
  // On the web, a player can start only once its view is mounted.
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <VideoView
      player={player}
      contentFit={fit}
      nativeControls={false}
      playsInline
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
