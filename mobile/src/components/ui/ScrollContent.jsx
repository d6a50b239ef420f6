import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../data/usePullToRefresh';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../../device/keyboardViews';
import { SPACING } from '../../theme/tokens';
import { ContentFooter } from './ContentFooter';

/** A scrolling screen body. `footer` stays in view above the keyboard, and the focused field above the footer. */
export function ScrollContent({ children, footer, onRefresh }) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + SPACING.lg}
        // Lets the keyboard scroll a body that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        style={styles.container}
      >
        <View style={styles.content}>{children}</View>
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
  content: { padding: SPACING.md, gap: SPACING.md },
});
