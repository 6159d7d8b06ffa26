import { useNavigation } from '@react-navigation/native';

import type { StackNavigation, TabParams } from '../routes';

export function useAppNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** Returns a function that closes the stacked screens and selects a tab. */
export function useOpenTab(): (screen: keyof TabParams) => void {
  const navigation = useAppNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
