import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { PaywallSheet } from './PaywallSheet';
import { OpenPaywallContext, type PaywallReason } from '../../hooks/premium/useOpenPaywall';

interface PaywallRequest {
  reason: PaywallReason;
  resolve: (isPremium: boolean) => void;
}

export function PaywallProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<PaywallRequest[]>([]);
  const openPaywall = useCallback(
    (reason: PaywallReason) =>
      new Promise<boolean>((resolve) =>
        setRequests((current) => [...current, { reason, resolve }]),
      ),
    [],
  );

  // Two controls can be pressed before the sheet covers them, and both await its result.
  function handleHidden(isPremium: boolean): void {
    setRequests([]);
    for (const request of requests) request.resolve(isPremium);
  }

  return (
    <OpenPaywallContext value={openPaywall}>
      {children}
      {requests[0] && <PaywallSheet reason={requests[0].reason} onHidden={handleHidden} />}
    </OpenPaywallContext>
  );
}
