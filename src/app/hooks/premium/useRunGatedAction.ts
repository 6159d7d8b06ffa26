import { useOpenPaywall, type PaywallReason } from './useOpenPaywall';
import type { Task } from '../../actions/createRuntime';
import { useAppContext } from '../useAppContext';

/** Returns a `runAction` that answers `premiumRequired` with the Paywall, and reruns after a purchase. */
export function useRunGatedAction(
  reason: PaywallReason,
): <Result>(action: Task<Result>) => Promise<Result> {
  const { runAction } = useAppContext();
  const openPaywall = useOpenPaywall();

  return async (action) => {
    const result = await runAction(action);
    if (result !== 'premiumRequired') return result;
    return (await openPaywall(reason)) ? runAction(action) : result;
  };
}
