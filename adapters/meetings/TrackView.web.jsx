import { useEffect, useRef } from 'react';

const FILL_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

export function TrackView({ track, fit, isMirrored }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  const style = { ...FILL_STYLE, objectFit: fit, transform: isMirrored ? 'scaleX(-1)' : undefined };
  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={style} />;
}
