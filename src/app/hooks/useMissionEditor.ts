import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '../../common/ui';
import { deleteMission, saveMission } from '../actions/missions';
import type { Mission, MissionDefinition } from '../lib/domain';
import { createMissionDraft, missionDraftSchema, type MissionDraft } from '../lib/missionSchema';
import { useRunGatedAction } from './premium/useRunGatedAction';
import { useAppContext } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';
import { useConfirmation, type Confirmation } from './useConfirmation';
import { useDiscardGuard, useScreenExit } from './useLeaveGuard';
import { useOperation, type Operation } from './useOperation';

export type MissionFormControl = Control<MissionDraft, unknown, MissionDefinition>;

interface MissionEditor {
  control: MissionFormControl;
  save: Operation;
  deletion: Confirmation;
  discard: Confirmation;
}

export function useMissionEditor(mission: Mission | null): MissionEditor {
  const { t } = useTranslation();
  const { services, runAction } = useAppContext();
  const navigation = useAppNavigation();
  const runGatedAction = useRunGatedAction('missionLimit');
  const exit = useScreenExit();
  const [missionId] = useState(() => mission?.id ?? services.createId());
  const { control, formState, handleSubmit } = useForm({
    defaultValues: createMissionDraft(mission),
    resolver: zodResolver(missionDraftSchema),
    mode: 'onTouched',
  });

  const discard = useDiscardGuard(exit, formState.isDirty);

  const save = useOperation(() =>
    handleSubmit(async (definition) => {
      Keyboard.dismiss();
      const result = await runGatedAction((deps) => saveMission(deps, missionId, definition));
      if (result === 'premiumRequired') return;
      exit.leave(navigation.goBack);
      showToast({ tone: 'success', title: t('missions.editor.saved') });
    })(),
  );

  const remove = useOperation(async () => {
    await runAction((deps) => deleteMission(deps, missionId));
    exit.leave(navigation.goBack);
    showToast({ tone: 'neutral', icon: 'trash-can-outline', title: t('missions.editor.deleted') });
  });

  return { control, save, deletion: useConfirmation(remove.run), discard };
}
