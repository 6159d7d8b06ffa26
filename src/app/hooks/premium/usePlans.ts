import { useQuery } from '@tanstack/react-query';

import { BillingError, type Plan } from '../../services/BillingService';
import { useAppContext } from '../useAppContext';
import { useIsConnected } from './useIsConnected';

export type PlansState =
  | { status: 'loading' | 'offline' }
  | { status: 'unavailable' | 'plansFailed'; retry: () => void }
  | { status: 'ready'; plans: Plan[] };

export function usePlans(): PlansState {
  const { billing } = useAppContext().services;
  const isConnected = useIsConnected();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    enabled: isConnected,
  });

  if (!isConnected) return { status: 'offline' };
  if (data?.length) return { status: 'ready', plans: data };
  if (isFetching) return { status: 'loading' };

  const hasFailed =
    error !== null && !(error instanceof BillingError && error.code === 'unavailable');
  return { status: hasFailed ? 'plansFailed' : 'unavailable', retry: () => void refetch() };
}
