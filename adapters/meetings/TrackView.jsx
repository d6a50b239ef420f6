import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';

export function TrackView({ track, fit, isMirrored, isOnTop }) {
  const stream = useMemo(() => new MediaStream([track]), [track]);
  // `false` leaves the track to its owner.
  useEffect(() => () => stream.release(false), [stream]);

  // Android stacks video surfaces by `zOrder`, not by the order of their views.
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
