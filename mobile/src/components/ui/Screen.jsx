import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceStore } from '../../device/deviceStore';
import { goBack } from '../../navigation/navigationActions';
import { useIsWide } from '../../navigation/useIsWide';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { SideMarginContext } from './sideMargins';

/**
 * The frame of every screen: safe areas, the header with `actions`, and the offline line. Its body is a
 * ScrollContent, a ResourceList or a SplitView. A tab (`isTab`) has no back button. `isFullWidth` lifts
 * the body's width limit from that of a form to that of a dashboard.
 */
export function Screen({ title, subtitle, actions, isTab, hasBackButton = !isTab, isFullWidth, children }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const paddingBottom = isTab && !isWide ? 0 : insets.bottom;
  const freeWidth = useWindowDimensions().width - SIZES.sidebar - SIZES.formContent;

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right, paddingBottom },
      ]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.bar, borderColor: colors.border, paddingTop: insets.top },
        ]}
      >
        <View style={styles.header}>
          {hasBackButton && <IconAction icon="arrow-left" label={t('common.back')} onPress={goBack} />}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={subtitle && !isTab ? 'titleMedium' : 'titleLarge'}
              numberOfLines={subtitle ? 1 : 2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="bodySmall" tone="neutral" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
      </View>
      {!isOnline && (
        <AppText
          role="status"
          variant="labelMedium"
          tone="warning"
          style={[styles.offline, { backgroundColor: tones.warning.tint }]}
        >
          {t('common.offline')}
        </AppText>
      )}
      <View
        role="main"
        style={[styles.body, { maxWidth: isFullWidth ? SIZES.wideContent : SIZES.formContent }]}
      >
        <SideMarginContext value={isFullWidth ? 0 : Math.max(0, freeWidth / 2)}>{children}</SideMarginContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  offline: { textAlign: 'center', padding: SPACING.xs },
  body: { flex: 1, width: '100%', alignSelf: 'center' },
});
