import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { useToneStyles } from '../../theme/useToneStyles';

const stylesBySize = new Map();

/**
 * Decorative: the control around it carries the accessible name. It is a single Text, because rows hold many
 * icons. The root layout loads its font.
 */
export function Icon({ name, size = 20, tone = 'neutral', color }) {
  const toneStyle = useToneStyles()[tone];
  const codePoint = MaterialCommunityIcons.glyphMap[name];
  return (
    <Text aria-hidden allowFontScaling={false} style={[getSizeStyle(size), color ? { color } : toneStyle]}>
      {codePoint ? String.fromCodePoint(codePoint) : '?'}
    </Text>
  );
}

function getSizeStyle(size) {
  if (!stylesBySize.has(size)) {
    const box = { width: size, height: size, flexShrink: 0, userSelect: 'none' };
    const font = { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: size, lineHeight: size };
    stylesBySize.set(size, StyleSheet.create({ icon: { ...box, ...font } }).icon);
  }
  return stylesBySize.get(size);
}
