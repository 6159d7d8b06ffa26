import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '../../common/ui';
import { startMissionRun } from '../actions/missionRuns';
import { addTemplate } from '../actions/missions';
import type { Template } from '../lib/templates';
import { useRunGatedAction } from './premium/useRunGatedAction';
import { useAppContext } from './useAppContext';
import { useAppNavigation, useOpenTab } from './useAppNavigation';
import { useOperation, type Operation } from './useOperation';

export function useStartMission(): Operation<[missionId: string]> {
  const { runAction } = useAppContext();
  const navigation = useAppNavigation();
  return useOperation(async (missionId) => {
    const result = await runAction((deps) => startMissionRun(deps, missionId));
    if (result.outcome === 'missionNotFound') return;
    // An earlier toast would cover the run's Cancel button.
    hideToast();
    navigation.navigate('MissionRun', {
      run: result.run,
      isRestored: result.outcome === 'alreadyRunning',
    });
  });
}

export function useAddTemplate(template: Template): Operation {
  const { t } = useTranslation();
  const runGatedAction = useRunGatedAction('template');
  const openTab = useOpenTab();

  return useOperation(async () => {
    const result = await runGatedAction((deps) => addTemplate(deps, template));
    if (result === 'premiumRequired') return;
    showToast({
      tone: 'success',
      title: t('templates.addedToast', { count: result.addedMissionCount }),
      message: t(`templates.titles.${template.id}`),
      action: { label: t('templates.view'), onPress: () => openTab('Missions') },
    });
  });
}
