import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACING } from '../../theme/tokens';
import { ToastCard } from './ToastCard';

// The library only moves a hidden toast off screen, where it would stay focusable and keep its text.
function createRenderer(icon, tone) {
  return function renderToast({ isVisible, text1, props }) {
    return isVisible ? <ToastCard message={text1} icon={icon} tone={tone} onPress={props.onPress} /> : null;
  };
}

const TOAST_CONFIG = {
  error: createRenderer('alert-circle-outline', 'error'),
  success: createRenderer('check-circle-outline', 'success'),
  info: createRenderer('bell-outline', 'primary'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}
