import { Modal } from 'react-native';

/** react-native-web's Modal traps the keyboard focus and closes on Escape. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
