import { requestSinglePromptAccess } from './blockingSetup';
import { useAppContext } from './useAppContext';
import { useOperation, type Operation } from './useOperation';
import { finishOnboarding, setOnboardingStep } from '../actions/settings';
import type { OnboardingStep } from '../lib/domain';

export function useSetOnboardingStep(): Operation<[step: OnboardingStep]> {
  const { runAction } = useAppContext();
  return useOperation((step) => runAction((deps) => setOnboardingStep(deps, step)));
}

export function useLeaveIntro(): Operation {
  const { services, runAction } = useAppContext();
  return useOperation(async () => {
    const isApproved = await requestSinglePromptAccess(services.blocker);
    await runAction((deps) => setOnboardingStep(deps, isApproved ? 'selection' : 'authorization'));
  });
}

export function useFinishOnboarding(): Operation {
  const { runAction } = useAppContext();
  return useOperation(() => runAction(finishOnboarding));
}
