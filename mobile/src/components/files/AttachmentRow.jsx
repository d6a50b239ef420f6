import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { IconAction } from '../ui/IconAction';
import { ProportionBar } from '../ui/ProportionBar';
import { FileThumbnail } from './FileThumbnail';

/** One item of useAttachments, with the state of its upload. */
export function AttachmentRow({ item, onRetry, onRemove }) {
  const { t } = useTranslation();
  const { id, name, error, progress = 0 } = item;
  const status = id ? t('files.uploaded') : t('files.uploading', { percent: Math.round(progress * 100) });
  return (
    <View style={styles.row}>
      <FileThumbnail file={item} />
      <View style={styles.texts}>
        <AppText numberOfLines={1}>{name}</AppText>
        {!id && !error && <ProportionBar fraction={progress} />}
        <FieldMessage error={error?.message} hint={status} />
      </View>
      {error && (
        <IconAction icon="refresh" tone="primary" label={t('files.retry', { name })} onPress={onRetry} />
      )}
      <IconAction icon="close" label={t('common.removeNamed', { name })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  texts: { flex: 1 },
});
