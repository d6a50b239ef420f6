import { scanFromURLAsync } from 'expo-camera';
import { router } from 'expo-router';
import { useState } from 'react';
import { scanQrCode } from '../api/friendApi';
import { CallError } from '../api/httpClient';
import { useSubmit } from '../data/useSubmit';
import { pickOriginalPhotos } from '../files/filePickers';
import { i18n } from '../i18n/i18n';
import { parseInviteLink } from '../invitations/inviteLinks';
import { prepareQrDecoder } from './qrDecoder';

async function decodeImage(uri) {
  await prepareQrDecoder();
  // A file that is no image is reported like an image without a code.
  const [barcode] = await scanFromURLAsync(uri, ['qr']).catch(() => []);
  if (!barcode) throw new CallError({ status: 422, code: 'noQrCode', message: i18n.t('qr.noCodeInImage') });
  return barcode.data;
}

/** A useSubmit of `{ payload }` or `{ imageUri }`. A personal code gives `friend`, and an invite link is opened. */
export function useQrScan() {
  const [friend, setFriend] = useState(null);

  async function handleCode({ payload, imageUri }) {
    const text = payload ?? (await decodeImage(imageUri));
    const inviteParams = parseInviteLink(text);
    if (inviteParams) router.replace({ pathname: '/join', params: inviteParams });
    else setFriend(await scanQrCode(text));
  }

  const submission = useSubmit(handleCode);

  function reset() {
    setFriend(null);
    submission.clearError();
  }

  async function scanPickedImage() {
    const [image] = await pickOriginalPhotos(1);
    if (!image) return;
    setFriend(null);
    submission.submit({ imageUri: image.uri });
  }

  return { ...submission, friend, reset, scanPickedImage };
}
