import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { Overlay } from '../ui/Overlay';

const SNAP_POINTS = ['75%'];

const renderBackdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);

/** A bottom sheet, open while it is mounted. `children` hold one of the library's scrollable views. */
export function SheetFrame({ title, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - SIZES.dialog) / 2);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          // The library's own labels are English, and its accessible container hides the rows from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          topInset={insets.top}
          backdropComponent={renderBackdrop}
          onClose={onClose}
          style={[styles.sheet, { marginHorizontal, backgroundColor: colors.card }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.strongBorder }]} />
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="titleLarge">
              {title}
            </AppText>
            <IconAction icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
