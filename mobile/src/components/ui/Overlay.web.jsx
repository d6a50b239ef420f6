import { useIsFocused } from 'expo-router';
import { Modal } from 'react-native';

/** react-native-web's Modal traps the keyboard focus and closes on Escape. */
export function Overlay({ label, onClose, children }) {
  if (!useIsFocused()) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
