import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../common/ui';
import { BlockPickerView } from '../components/blocking/BlockPickerView';
import { useSetOnboardingStep } from '../hooks/onboarding';
import { useSelectionDraft } from '../hooks/useSelectionDraft';

export function OnboardingSelectionScreen(): ReactElement {
  const { t } = useTranslation();
  const setStep = useSetOnboardingStep();
  const draft = useSelectionDraft();
  return (
    <BlockPickerView
      draft={draft}
      header={<ScreenHeader title={t('blocking.picker.title')} />}
      onSkip={() => setStep.run('templates')}
    />
  );
}
