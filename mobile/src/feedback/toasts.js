import Toast from 'react-native-toast-message';

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message });
}

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showInfoToast(message, onPress) {
  Toast.show({ type: 'info', text1: message, props: { onPress } });
}
