import { INLINE_IMAGE_TYPES } from '@daybench/rules/files/fileLimits';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getFilePath } from '../../api/fileApi';
import { ALPHA_IMAGE_TYPES } from '../../files/preparePhoto';
import { MEDIA_COLORS, RADIUS } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ServerImage } from './ServerImage';

/** `file` is a local file with a `uri`, or a server file with an `id`. */
export function FileThumbnail({ file, size = 48 }) {
  const { colors } = useTheme();
  const backgroundColor = ALPHA_IMAGE_TYPES.includes(file.type) ? MEDIA_COLORS.foreground : colors.mutedPanel;
  const style = [
    styles.thumbnail,
    { width: size, height: size, borderColor: colors.strongBorder, backgroundColor },
  ];
  if (!INLINE_IMAGE_TYPES.includes(file.type)) return <IconTile icon="file-document-outline" size={size} />;
  if (file.uri) return <Image source={file.uri} accessibilityLabel="" style={style} />;
  return (
    <View style={[style, styles.frame]}>
      <Icon name="image-outline" color={colors.fieldBorder} />
      <ServerImage path={getFilePath(file.id)} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { borderRadius: RADIUS.control, borderWidth: 1 },
});
