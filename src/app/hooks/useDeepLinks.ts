import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { HOME_URL, MISSIONS_URL } from '../lib/deepLinks';
import { hasWorkInProgress, type StackParams, type TabParams } from '../routes';
import { useAppContext } from './useAppContext';

const TAB_BY_URL = new Map<string | null, keyof TabParams>([
  [HOME_URL, 'Home'],
  [MISSIONS_URL, 'Missions'],
]);

/** Opens the tab that a notification or the shield names. `navigation` is null until it is ready. */
export function useDeepLinks(navigation: NavigationContainerRef<StackParams> | null): void {
  const { services, store, takeLaunchUrl } = useAppContext();

  useEffect(() => {
    if (!navigation) return undefined;

    function openUrl(url: string | null): void {
      const screen = TAB_BY_URL.get(url);
      const isOnboarding = store.getState().settings.onboardingStep !== 'templates';
      if (!screen || isOnboarding || hasWorkInProgress(navigation?.getCurrentRoute()?.name)) return;
      navigation?.navigate('Tabs', { screen }, { pop: true });
    }

    void takeLaunchUrl().then(openUrl);
    const notificationSubscription = services.notifier.addOpenListener(openUrl);
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    return () => {
      notificationSubscription.remove();
      linkSubscription.remove();
    };
  }, [navigation, services, store, takeLaunchUrl]);
}
