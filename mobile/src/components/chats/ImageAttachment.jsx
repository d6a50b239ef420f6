import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getFilePath } from '../../api/fileApi';
import { RADIUS } from '../../theme/tokens';
import { ImageViewer } from '../files/ImageViewer';
import { ServerImage } from '../files/ServerImage';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

/** Its size comes from the stored dimensions, so that rows do not move when the image loads. */
export function ImageAttachment({ file, onLongPress }) {
  const { colors } = useTheme();
  const [isViewing, setIsViewing] = useState(false);
  // The queued copy stays in view while the stored one loads.
  const [localUri] = useState(file.uri);
  const aspectRatio = Math.min(Math.max(file.width / file.height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <>
      <Touchable
        aria-label={file.name}
        onPress={file.id ? () => setIsViewing(true) : onLongPress}
        onLongPress={onLongPress}
        style={[styles.frame, { aspectRatio, backgroundColor: colors.border }]}
      >
        <Icon name="image-outline" size={32} />
        {localUri && <Image source={localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
        {file.id && <ServerImage path={getFilePath(file.id)} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {isViewing && <ImageViewer files={[file]} onClose={() => setIsViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    marginVertical: 3,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
