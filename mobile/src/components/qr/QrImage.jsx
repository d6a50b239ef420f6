import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { useQrPath } from '../../qr/qrResources';
import { MEDIA_COLORS, RADIUS } from '../../theme/tokens';
import { ResourceView } from '../ui/ResourceView';

const SIZE = 240;

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrImage({ text, label, ref }) {
  const resource = useQrPath(text);
  return (
    <View style={styles.frame}>
      <ResourceView resource={resource}>
        {({ path, size }) => (
          <View accessible role="img" aria-label={label}>
            <Svg ref={ref} width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
              <Rect width={size} height={size} fill={MEDIA_COLORS.foreground} />
              <Path d={path} fill={MEDIA_COLORS.background} />
            </Svg>
          </View>
        )}
      </ResourceView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
