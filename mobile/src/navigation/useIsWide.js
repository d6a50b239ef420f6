import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';

export function useIsWide() {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
