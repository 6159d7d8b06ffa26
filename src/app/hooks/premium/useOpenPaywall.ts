import { createContext, use } from 'react';

export type PaywallReason = 'missionLimit' | 'template' | 'challenge' | 'settings';

/** Resolves after the Paywall has closed, to whether the user has Premium. */
export type OpenPaywall = (reason: PaywallReason) => Promise<boolean>;

export const OpenPaywallContext = createContext<OpenPaywall | null>(null);

export function useOpenPaywall(): OpenPaywall {
  const openPaywall = use(OpenPaywallContext);
  if (!openPaywall) throw new Error('useOpenPaywall was called outside OpenPaywallContext');
  return openPaywall;
}
