import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AttachmentField } from '../files/AttachmentField';
import { PhotoCamera } from './PhotoCamera';

/** An AttachmentField whose camera stays open, so that several photos of a fault take one tap each. */
export function PhotosField({ attachments, ...fieldProps }) {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { items, maxCount, addFiles } = attachments;

  function openCamera() {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function addPhoto(photo) {
    addFiles([photo]);
    if (items.length + 1 >= maxCount) setIsCameraOpen(false);
  }

  return (
    <>
      <AttachmentField
        attachments={attachments}
        label={t('tickets.photos')}
        isPhotoOnly
        onTakePhoto={openCamera}
        {...fieldProps}
      />
      {isCameraOpen && (
        <PhotoCamera
          photos={items}
          maxCount={maxCount}
          onPhoto={addPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
