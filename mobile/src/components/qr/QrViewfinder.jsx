import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../device/systemSettings';
import { useCameraAccess } from '../../qr/useCameraAccess';
import { MEDIA_COLORS, RADIUS, SIZES } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan(text)` again and again while a QR code is in view. */
export function QrViewfinder({ onScan }) {
  const { t } = useTranslation();
  const { status, retry, markUnavailable } = useCameraAccess();
  const isFocused = useIsFocused();

  if (status !== 'ready' && status !== 'asking') {
    const problem = status === 'denied' && !CAN_OPEN_SETTINGS ? 'deniedInBrowser' : status;
    return (
      <>
        <EmptyState
          icon="camera-off-outline"
          message={t(`qr.cameraProblems.${problem}`)}
          actionLabel={t('common.retry')}
          onAction={retry}
        />
        {problem === 'denied' && <ActionButton label={t('common.openSettings')} onPress={openAppSettings} />}
      </>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {status === 'ready' && isFocused && (
          <CameraView
            facing="back"
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={markUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
      </View>
      <AppText tone="neutral" style={styles.hint}>
        {t(status === 'ready' ? 'qr.scanHint' : 'qr.permissionHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: SIZES.dialog,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: MEDIA_COLORS.background,
    overflow: 'hidden',
  },
  target: {
    width: '70%',
    height: '70%',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: MEDIA_COLORS.foreground,
  },
  hint: { textAlign: 'center' },
});
