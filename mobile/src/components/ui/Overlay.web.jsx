import { useIsFocused } from 'expo-router';
import { Modal } from 'react-native';
import { SideMarginContext } from './sideMargins';

/** react-native-web's Modal traps the keyboard focus and closes on Escape. */
export function Overlay({ label, onClose, children }) {
  if (!useIsFocused()) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <SideMarginContext value={0}>{children}</SideMarginContext>
    </Modal>
  );
}
