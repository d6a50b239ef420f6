import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getFilePath } from '../../api/fileApi';
import { ALPHA_IMAGE_TYPES } from '../../files/preparePhoto';
import { useFileDownload } from '../../files/useFileDownload';
import { MEDIA_COLORS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { Overlay } from '../ui/Overlay';
import { SubmitError } from '../ui/SubmitError';
import { ServerImage } from './ServerImage';
import { ZoomableView } from './ZoomableView';

/** Shows the server's image `files` full screen. */
export function ImageViewer({ files, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const download = useFileDownload();
  const file = files[index];
  if (!file) return null;

  return (
    <Overlay label={file.name} onClose={onClose}>
      <View style={[styles.viewer, ALPHA_IMAGE_TYPES.includes(file.type) && styles.lightBackdrop]}>
        <View style={[styles.toolbar, { backgroundColor: colors.bar, paddingTop: insets.top + SPACING.xs }]}>
          <IconAction icon="close" label={t('common.close')} onPress={onClose} />
          <AppText variant="titleSmall" numberOfLines={1} style={styles.name}>
            {file.name}
          </AppText>
          {files.length > 1 && (
            <>
              <IconAction
                icon="chevron-left"
                label={t('common.previous')}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <IconAction
                icon="chevron-right"
                label={t('common.next')}
                disabled={index === files.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )}
          <IconAction
            icon="download-outline"
            label={t('files.download')}
            onPress={() => download.submit(file)}
          />
        </View>
        <SubmitError submission={download} />
        <ZoomableView key={file.id}>
          <ServerImage
            path={getFilePath(file.id)}
            label={file.name}
            contentFit="contain"
            style={styles.image}
          />
        </ZoomableView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: MEDIA_COLORS.background },
  // Dark text on a transparent image would vanish against black.
  lightBackdrop: { backgroundColor: MEDIA_COLORS.foreground },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  name: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
});
