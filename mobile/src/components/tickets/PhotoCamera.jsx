import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../device/systemSettings';
import { preparePhoto } from '../../files/preparePhoto';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { FileThumbnail } from '../files/FileThumbnail';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Overlay } from '../ui/Overlay';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

/** A full-screen camera that calls `onPhoto(localFile)` for each shot. `photos` are those added so far. */
export function PhotoCamera({ photos, maxCount, onPhoto, onClose }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [permission] = useCameraPermissions({ request: true });
  const [isReady, setIsReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [hasCaptureError, setHasCaptureError] = useState(false);

  async function capturePhoto() {
    setIsReady(false);
    setHasCaptureError(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onPhoto(await preparePhoto({ uri, fileName: `photo-${photos.length + 1}` }));
    } catch {
      setHasCaptureError(true);
    }
    setIsReady(true);
  }

  /** Closes first, so that the permission is read again when the camera is next opened. */
  function openSettings() {
    onClose();
    openAppSettings();
  }

  function renderViewfinder() {
    if (!permission) return null;
    if (permission.granted && !hasMountError) {
      return (
        <CameraView
          ref={cameraRef}
          facing="back"
          onCameraReady={() => setIsReady(true)}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return (
      <EmptyState
        icon="camera-off-outline"
        message={t(permission.granted ? 'tickets.camera.unavailable' : 'files.cameraDenied')}
        actionLabel={t('common.openSettings')}
        onAction={!permission.granted && CAN_OPEN_SETTINGS ? openSettings : undefined}
      />
    );
  }

  return (
    <Overlay label={t('files.takePhoto')} onClose={onClose}>
      <SafeAreaView style={styles.camera}>
        <View style={styles.viewfinder}>
          {renderViewfinder()}
          {hasCaptureError && <Notice tone="error" message={t('tickets.camera.failed')} />}
        </View>
        <View style={styles.controls}>
          <Row style={styles.start}>
            {photos.length > 0 && <FileThumbnail file={photos.at(-1)} />}
            <AppText aria-live="polite" style={styles.count}>{`${photos.length} / ${maxCount}`}</AppText>
          </Row>
          <Touchable
            aria-label={t('tickets.camera.shutter')}
            disabled={!isReady || hasMountError}
            onPress={capturePhoto}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
          <View style={styles.end}>
            <ActionButton label={t('common.done')} onPress={onClose} />
          </View>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: MEDIA_COLORS.background },
  viewfinder: { flex: 1, justifyContent: 'center', padding: SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  start: { flex: 1 },
  end: { flex: 1, alignItems: 'flex-end' },
  count: { color: MEDIA_COLORS.foreground },
  shutter: {
    width: 72,
    height: 72,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: MEDIA_COLORS.foreground,
    backgroundColor: MEDIA_COLORS.background,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: MEDIA_COLORS.foreground },
});
