import { createContext, use } from 'react';
import { SPACING } from '../../theme/tokens';

/** Holds the free width on each side of a screen's centred column. */
export const SideMarginContext = createContext(0);

/** Styles that widen a scroll view over those margins, so that the wheel works there, and leave its content in place. */
export function useSideMarginStyles() {
  const margin = use(SideMarginContext);
  return {
    scroller: { marginHorizontal: -margin },
    content: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.md + margin },
  };
}
