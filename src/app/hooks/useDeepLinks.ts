import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { HOME_URL, MISSIONS_URL } from '../lib/deepLinks';
import type { StackParams, TabParams } from '../routes';
import { useAppContext } from './useAppContext';

const TAB_BY_URL = new Map<string | null, keyof TabParams>([
  [HOME_URL, 'Home'],
  [MISSIONS_URL, 'Missions'],
]);

/** Opens the tab that a notification or the shield names. `navigation` is null until it is ready. */
export function useDeepLinks(navigation: NavigationContainerRef<StackParams> | null): void {
  const { services, store } = useAppContext();

  useEffect(() => {
    if (!navigation) return undefined;

    function openUrl(url: string | null): void {
      const screen = TAB_BY_URL.get(url);
      const { settings, activeRun } = store.getState();
      // A link interrupts neither onboarding nor a mission run.
      if (!screen || settings.onboardingStep !== 'templates' || activeRun) return;
      navigation?.navigate('Tabs', { screen }, { pop: true });
    }

    openUrl(services.notifier.takeLaunchUrl());
    void Linking.getInitialURL().then(openUrl);
    const notificationSubscription = services.notifier.addOpenListener(openUrl);
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    return () => {
      notificationSubscription.remove();
      linkSubscription.remove();
    };
  }, [navigation, services, store]);
}
