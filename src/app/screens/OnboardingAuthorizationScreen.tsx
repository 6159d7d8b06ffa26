import type { ReactElement } from 'react';

import { AuthorizationView } from '../components/blocking/AuthorizationView';
import { useSetOnboardingStep } from '../hooks/onboarding';

export function OnboardingAuthorizationScreen(): ReactElement {
  const setStep = useSetOnboardingStep();
  return (
    <AuthorizationView
      onApproved={() => setStep.run('selection')}
      onSkip={() => setStep.run('templates')}
    />
  );
}
