import { useEffect, useState } from 'react';

import { useAppContext } from '../useAppContext';

export function useIsConnected(): boolean {
  const { network } = useAppContext().services;
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    const subscription = network.addConnectionListener(setIsConnected);
    return () => subscription.remove();
  }, [network]);

  return isConnected;
}
