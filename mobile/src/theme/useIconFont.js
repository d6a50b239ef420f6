import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** Loads the font of Icon, and returns whether icons may be rendered. */
export function useIconFont() {
  const [isLoaded, error] = useFonts(MaterialCommunityIcons.font);
  return isLoaded || error !== null;
}
