import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Ubuntu_400Regular } from '@expo-google-fonts/ubuntu/400Regular';
import { Ubuntu_500Medium } from '@expo-google-fonts/ubuntu/500Medium';
import { Ubuntu_700Bold } from '@expo-google-fonts/ubuntu/700Bold';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Ubuntu_400Regular,
    [fontFamilies.medium]: Ubuntu_500Medium,
    [fontFamilies.bold]: Ubuntu_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
