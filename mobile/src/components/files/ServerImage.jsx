import { Image } from 'expo-image';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { getAuthorizedSource } from '../../api/fileApi';
import { onSessionEnd } from '../../session/sessionLifecycle';

if (Platform.OS !== 'web')
  onSessionEnd(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));

/** An image that needs the session's token. `path` is from getFilePath, or an `avatarUrl`. */
export function ServerImage({ path, label = '', ...props }) {
  // On the web, a new `source` object fetches the image again.
  const source = useMemo(() => getAuthorizedSource(path), [path]);
  return <Image source={source} recyclingKey={path} accessibilityLabel={label} {...props} />;
}
