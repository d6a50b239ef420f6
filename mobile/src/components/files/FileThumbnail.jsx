import { INLINE_IMAGE_TYPES } from '@daybench/rules/files/fileLimits';
import { Image } from 'expo-image';
import { getFilePath } from '../../api/fileApi';
import { RADIUS } from '../../theme/tokens';
import { IconTile } from '../ui/IconTile';
import { ServerImage } from './ServerImage';

/** `file` is a local file with a `uri`, or a server file with an `id`. */
export function FileThumbnail({ file, size = 48 }) {
  const style = { width: size, height: size, borderRadius: RADIUS.control };
  if (!INLINE_IMAGE_TYPES.includes(file.type)) return <IconTile icon="file-document-outline" size={size} />;
  if (file.uri) return <Image source={file.uri} accessibilityLabel="" style={style} />;
  return <ServerImage path={getFilePath(file.id)} style={style} />;
}
