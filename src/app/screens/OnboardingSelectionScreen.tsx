import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../common/ui';
import { BlockPickerView } from '../components/blocking/BlockPickerView';
import { useSetOnboardingStep } from '../hooks/onboarding';

export function OnboardingSelectionScreen(): ReactElement {
  const { t } = useTranslation();
  const setStep = useSetOnboardingStep();
  return (
    <BlockPickerView
      header={<ScreenHeader title={t('blocking.picker.title')} />}
      onSkip={() => setStep.run('templates')}
    />
  );
}
