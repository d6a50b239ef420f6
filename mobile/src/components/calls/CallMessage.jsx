import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { SIZES, SPACING } from '../../theme/tokens';

/** Says why this device is not in the call. */
export function CallMessage({ message, onJoin, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.body}>
      <IconTile icon="phone-hangup-outline" tone="neutral" size={64} />
      <AppText role="alert" variant="titleMedium" style={styles.message}>
        {message}
      </AppText>
      <Row>
        <ActionButton variant="secondary" label={t('common.close')} onPress={onClose} />
        {onJoin && <ActionButton label={t('meetings.join')} onPress={onJoin} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
  message: { maxWidth: SIZES.dialog, textAlign: 'center' },
});
