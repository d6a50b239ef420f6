import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickOriginalDocuments, pickOriginalPhotos, takeOriginalPhoto } from '../../files/filePickers';
import { ActionButton } from '../ui/ActionButton';
import { FieldFrame } from '../ui/FieldFrame';
import { MenuDialog } from '../ui/MenuDialog';
import { AttachmentRow } from './AttachmentRow';

/**
 * `attachments` comes from useAttachments. `onTakePhoto` replaces the system's camera screen.
 * As the component of a <FormField>, its value is the array of item keys, so that adding a file makes the form dirty.
 */
export function AttachmentField({ attachments, label, error, value, onChange, isPhotoOnly, onTakePhoto }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { items, maxCount, addFiles } = attachments;

  useEffect(() => {
    const itemKeys = items.map((item) => item.key);
    if (itemKeys.join() !== (value ?? []).join()) onChange?.(itemKeys);
  }, [items, value, onChange]);

  const remainingCount = maxCount - items.length;
  const addLabel = t(isPhotoOnly ? 'files.addPhotos' : 'files.add');
  const menuItems = [
    {
      label: t('files.takePhoto'),
      icon: 'camera-outline',
      onPress: onTakePhoto ?? (() => takeOriginalPhoto().then(addFiles)),
    },
    {
      label: t('files.choosePhotos'),
      icon: 'image-outline',
      onPress: () => pickOriginalPhotos(remainingCount).then(addFiles),
    },
    !isPhotoOnly && {
      label: t('files.chooseFiles'),
      icon: 'file-outline',
      onPress: () => pickOriginalDocuments(remainingCount).then(addFiles),
    },
  ];

  return (
    <FieldFrame
      label={label ?? t('files.attachments')}
      hint={items.length > 0 && `${items.length} / ${maxCount}`}
      error={error}
    >
      {items.map((item) => (
        <AttachmentRow
          key={item.key}
          item={item}
          onRetry={() => attachments.retryItem(item)}
          onRemove={() => attachments.removeItem(item)}
        />
      ))}
      {remainingCount > 0 && (
        <ActionButton
          variant="secondary"
          icon="paperclip"
          label={addLabel}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && <MenuDialog title={addLabel} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </FieldFrame>
  );
}
