import { useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../data/usePullToRefresh';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../../device/keyboardViews';
import { useIsWide } from '../../navigation/useIsWide';
import { SPACING } from '../../theme/tokens';
import { ContentFooter } from './ContentFooter';
import { InvalidFieldsContext, useScrollToInvalidField } from './invalidFields';
import { useSideMarginStyles } from './sideMargins';

/**
 * A scrolling screen body. `footer` stays in view above the keyboard, and the focused field above the footer.
 * A form's `submitError` brings its first invalid field into view.
 */
export function ScrollContent({ children, footer, submitError, onRefresh }) {
  const insets = useSafeAreaInsets();
  const marginStyles = useSideMarginStyles();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { invalidFields, scrollRef, contentRef } = useScrollToInvalidField(submitError);
  // In a desktop window, the footer follows a short body instead of waiting at the far edge.
  const isFooterAttached = useIsWide() && Platform.OS === 'web' && Boolean(footer);

  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight : 0) + SPACING.lg}
        // Lets the keyboard scroll a body that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // On the web it cannot be pulled, and would apply the margins of `style` a second time.
        refreshControl={onRefresh && Platform.OS !== 'web' ? <RefreshControl {...refreshProps} /> : undefined}
        style={[isFooterAttached ? styles.fitted : styles.container, marginStyles.scroller]}
      >
        <View ref={contentRef} style={[styles.content, marginStyles.content]}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ContentFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ContentFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fitted: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.md },
});
