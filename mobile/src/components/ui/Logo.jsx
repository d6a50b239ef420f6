import { Image } from 'expo-image';

const LOGO_ASSET = require('../../../assets/logo.png');

export function Logo({ size }) {
  return <Image source={LOGO_ASSET} accessibilityLabel="" style={{ width: size, height: size }} />;
}
