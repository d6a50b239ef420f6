import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '../../device/keyboardViews';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Overlay } from './Overlay';
import { Row } from './Row';

/**
 * A dialog, open while it is mounted. `isList` removes the body's padding for full-width rows. `isTall` gives
 * a fixed height to a body that scrolls by itself. `hasInput` stops a stray tap outside from dropping typed text.
 */
export function AppDialog({ title, actions, isList, isTall, hasInput, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => !hasInput}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.layer}>
        <View style={[styles.centering, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={[styles.dialog, isTall && styles.tall, { backgroundColor: colors.card }]}>
            <View style={styles.header}>
              <AppText role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
                {title}
              </AppText>
              <IconAction icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {isTall ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={isList ? styles.list : styles.body}
              >
                {children}
              </ScrollView>
            )}
            {actions && <Row style={styles.actions}>{actions}</Row>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  centering: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: SIZES.dialog,
    maxHeight: '100%',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: SHADOWS.overlay,
  },
  tall: { height: 640 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.md },
  title: { flex: 1 },
  body: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md, gap: SPACING.md },
  list: { paddingBottom: SPACING.sm },
  actions: { justifyContent: 'flex-end', padding: SPACING.md, paddingTop: SPACING.sm },
});
