import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { ServerImage } from '../files/ServerImage';
import { AppText } from './AppText';
import { Icon } from './Icon';

const AVATAR_TONES = ['primary', 'secondary', 'success', 'warning'];

/** A Chinese name is shown by its last two characters, and any other by its initials. */
function getInitials(name) {
  if (/^[\u3400-\u9fff]+$/.test(name)) return name.slice(-2);
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

function hashName(name) {
  return [...name].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 9973, 0);
}

/** Shows `avatarUrl`, or else `icon`, or else the initials of `name`. */
export function NameAvatar({ name, avatarUrl, icon, size = 40 }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tones[AVATAR_TONES[hashName(name ?? '') % AVATAR_TONES.length]].color;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {icon || !name ? (
        <Icon name={icon ?? 'account-outline'} size={Math.round(size / 2)} color={colors.onPrimary} />
      ) : (
        <AppText
          variant="labelLarge"
          allowFontScaling={false}
          style={{ color: colors.onPrimary, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </AppText>
      )}
      {Boolean(avatarUrl) && <ServerImage path={avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
