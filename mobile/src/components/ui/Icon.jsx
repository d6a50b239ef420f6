import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Decorative: the control around it carries the accessible name. The box keeps its size while the font loads. */
export function Icon({ name, size = 20, tone = 'neutral', color }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? tones[tone].color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
