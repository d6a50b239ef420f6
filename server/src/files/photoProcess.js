import { MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import sharp from 'sharp';

// Usage: node photoProcess.js FILE. Writes an upright, bounded JPEG without metadata to standard output.
const jpegContent = await sharp(process.argv[2], { failOn: 'error' })
  .autoOrient()
  .resize(MAX_PHOTO_SHORT_SIDE_PX, MAX_PHOTO_SHORT_SIDE_PX, { fit: 'outside', withoutEnlargement: true })
  .flatten({ background: 'white' })
  .jpeg({ quality: 82 })
  .toBuffer();
process.stdout.write(jpegContent);
