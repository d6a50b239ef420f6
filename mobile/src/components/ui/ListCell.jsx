import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A CellRendererComponent for FlashList. react-native-web reports a layout late, to the handler of an earlier
 * render, and FlashList throws if that handler's index has left the list since.
 */
export function ListCell({ index, onLayout, ...props }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...props} />;
}
