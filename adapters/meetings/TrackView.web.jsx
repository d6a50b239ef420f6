import { useEffect, useRef, useState } from 'react';

const FILL_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

export function TrackView({ track, fit, isMirrored }) {
  const videoRef = useRef(null);
  const [isPortrait, setIsPortrait] = useState(false);

  useEffect(() => {
    const video = videoRef.current;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  // Covering a wide tile with a phone's portrait video would crop most of the face.
  const objectFit = isPortrait ? 'contain' : fit;
  const style = { ...FILL_STYLE, objectFit, transform: isMirrored ? 'scaleX(-1)' : undefined };
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onResize={({ target }) => setIsPortrait(target.videoHeight > target.videoWidth)}
      style={style}
    />
  );
}
