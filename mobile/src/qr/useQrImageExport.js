import { useRef } from 'react';
import { useSubmit } from '../data/useSubmit';
import { exportBytes } from '../files/fileExport';

const IMAGE_SIZE_PX = 960;

/** `saving.submit()` exports the QrImage that has `imageRef` as the PNG file `name`. */
export function useQrImageExport(name) {
  const imageRef = useRef(null);

  async function saveImage() {
    if (!imageRef.current) return;
    const base64 = await new Promise((resolve) =>
      imageRef.current.toDataURL(resolve, { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX }),
    );
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await exportBytes({ name, type: 'image/png', bytes });
  }

  return { imageRef, saving: useSubmit(saveImage) };
}
