import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppContext } from '../useAppContext';
import { ENTITLEMENT_QUERY, refreshEntitlement } from './verification';

/** Refreshes at launch, on foreground and on reconnection. */
export function useEntitlementRefresh(): void {
  const context = useAppContext();
  const { refetch } = useQuery({
    ...ENTITLEMENT_QUERY,
    queryFn: ({ signal }) => refreshEntitlement(context, signal),
    // Screens read the cached entitlement from the snapshot.
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    const { lifecycle, network } = context.services;
    let wasConnected = true;

    const lifecycleSubscription = lifecycle.addChangeListener(() => {
      if (lifecycle.isForeground()) void refetch();
    });
    const networkSubscription = network.addConnectionListener((isConnected) => {
      if (isConnected && !wasConnected) void refetch();
      wasConnected = isConnected;
    });
    return () => {
      lifecycleSubscription.remove();
      networkSubscription.remove();
    };
  }, [context, refetch]);
}
