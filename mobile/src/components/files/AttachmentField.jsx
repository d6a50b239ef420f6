import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickDocuments, pickPhotos, takePhoto } from '../../files/filePickers';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { ActionMenu } from '../ui/ActionMenu';
import { AppText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { FieldMessage } from '../ui/FieldMessage';
import { IconAction } from '../ui/IconAction';
import { FileThumbnail } from './FileThumbnail';

/** `attachments` comes from useAttachments. `onTakePhoto` replaces the system's camera screen. */
export function AttachmentField({ attachments, label, isPhotoOnly, onTakePhoto }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { items, maxCount, addFiles } = attachments;
  const remainingCount = maxCount - items.length;
  const addLabel = t(isPhotoOnly ? 'files.addPhotos' : 'files.add');
  const menuItems = [
    {
      label: t('files.takePhoto'),
      icon: 'camera-outline',
      onPress: onTakePhoto ?? (() => takePhoto().then(addFiles)),
    },
    {
      label: t('files.choosePhotos'),
      icon: 'image-outline',
      onPress: () => pickPhotos(remainingCount).then(addFiles),
    },
    !isPhotoOnly && {
      label: t('files.chooseFiles'),
      icon: 'file-outline',
      onPress: () => pickDocuments(remainingCount).then(addFiles),
    },
  ];

  return (
    <FieldFrame
      label={label ?? t('files.attachments')}
      hint={items.length > 0 && `${items.length} / ${maxCount}`}
    >
      {items.map((item) => (
        <View key={item.key} style={styles.item}>
          <FileThumbnail file={item} />
          <View style={styles.texts}>
            <AppText numberOfLines={1}>{item.name}</AppText>
            <FieldMessage
              error={item.error?.message}
              hint={
                item.id
                  ? t('files.uploaded')
                  : t('files.uploading', { percent: Math.round((item.progress ?? 0) * 100) })
              }
            />
          </View>
          {item.error && (
            <IconAction
              icon="refresh"
              tone="primary"
              label={t('files.retry', { name: item.name })}
              onPress={() => attachments.retryItem(item)}
            />
          )}
          <IconAction
            icon="close"
            label={t('common.removeNamed', { name: item.name })}
            onPress={() => attachments.removeItem(item)}
          />
        </View>
      ))}
      {remainingCount > 0 && (
        <ActionButton
          variant="secondary"
          icon="paperclip"
          label={addLabel}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && <ActionMenu title={addLabel} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  texts: { flex: 1 },
});
