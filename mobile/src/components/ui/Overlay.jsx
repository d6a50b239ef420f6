import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackButton } from '../../navigation/useBackButton';

/**
 * A modal layer over the whole app, which Android's back button closes. It is a portal because iOS cannot
 * present a system picker, or a second native modal, while a native modal is closing.
 */
export function Overlay({ label, onClose, children }) {
  // A call or a notification can open another screen meanwhile.
  const isFocused = useIsFocused();
  useBackButton(onClose, isFocused);
  if (!isFocused) return null;
  return (
    <Portal>
      <Animated.View
        aria-modal
        aria-label={label}
        entering={FadeIn.duration(150)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
