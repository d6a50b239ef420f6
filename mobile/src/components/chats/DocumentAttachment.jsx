import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileDownload } from '../../files/useFileDownload';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SubmitError } from '../ui/SubmitError';
import { Touchable } from '../ui/Touchable';

const KILOBYTE = 1024;

function formatFileSize(size, t) {
  const kilobytes = Math.ceil(size / KILOBYTE);
  if (kilobytes < KILOBYTE) return t('chats.kilobytes', { value: kilobytes });
  return t('chats.megabytes', { value: Number((kilobytes / KILOBYTE).toFixed(1)) });
}

export function DocumentAttachment({ file, onLongPress }) {
  const { t } = useTranslation();
  const download = useFileDownload();
  return (
    <>
      <Touchable
        disabled={download.isSubmitting}
        onPress={file.id ? () => download.submit(file) : onLongPress}
        onLongPress={onLongPress}
        style={styles.file}
      >
        <IconTile icon="file-download-outline" size={44} />
        <View style={styles.texts}>
          <AppText variant="labelLarge" numberOfLines={2}>
            {file.name}
          </AppText>
          {file.size > 0 && (
            <AppText variant="bodySmall" tone="neutral">
              {formatFileSize(file.size, t)}
            </AppText>
          )}
        </View>
      </Touchable>
      <SubmitError submission={download} />
    </>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 3,
    borderRadius: RADIUS.control,
  },
  texts: { flexShrink: 1 },
});
