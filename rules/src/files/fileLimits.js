import { createIdListSchema } from '../commonSchemas.js';

export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 9;
export const MAX_PHOTO_SHORT_SIDE_PX = 1600;
export const INLINE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export const attachmentIdsSchema = createIdListSchema(0, MAX_ATTACHMENT_COUNT);
