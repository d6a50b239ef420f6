import { INLINE_IMAGE_TYPES } from '../files/fileLimits.js';

export function getAttachmentKind({ type, durationMs }) {
  if (INLINE_IMAGE_TYPES.includes(type)) return 'image';
  // By its bytes, a recording from Android is 'video/mp4'.
  return durationMs && /^(audio|video)\//.test(type) ? 'voice' : 'file';
}
