import { useState } from 'react';
import { flushSync } from 'react-dom';

const DOUBLE_CLICK_SCALE = 2.5;

/** Double-click or double-tap to zoom. Pinching and panning are the browser's own. */
export function ZoomableView({ children }) {
  const [scale, setScale] = useState(1);

  function toggleZoom({ currentTarget: viewport, clientX, clientY }) {
    const nextScale = scale > 1 ? 1 : DOUBLE_CLICK_SCALE;
    const { left, top } = viewport.getBoundingClientRect();
    flushSync(() => setScale(nextScale));
    // Keeps the clicked point under the pointer.
    viewport.scrollTo((clientX - left) * (nextScale - 1), (clientY - top) * (nextScale - 1));
  }

  const size = `${scale * 100}%`;
  return (
    <div onDoubleClick={toggleZoom} style={styles.viewport}>
      <div style={{ display: 'flex', width: size, height: size }}>{children}</div>
    </div>
  );
}

const styles = {
  viewport: { flex: '1 1 0', overflow: 'auto', touchAction: 'manipulation', userSelect: 'none' },
};
