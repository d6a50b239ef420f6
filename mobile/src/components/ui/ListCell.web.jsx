import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A CellRendererComponent for FlashList. */
export function ListCell({ ref, index, onLayout, ...props }) {
  // react-native-web reports a layout late, to the handler of an earlier render, and FlashList throws if that
  // handler's index has left the list since.
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  // A recycled cell keeps its place in the DOM, which the Tab key and screen readers would otherwise follow.
  useLayoutEffect(() => {
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
    ref.current.style.setProperty('reading-order', index);
  }, [ref, index]);

  return <View ref={ref} onLayout={(event) => onLayoutRef.current?.(event)} {...props} />;
}
