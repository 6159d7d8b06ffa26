import { useState } from 'react';

import { requestSinglePromptAccess } from './blockingSetup';
import { useAppContext } from './useAppContext';
import { useOperation, type Operation } from './useOperation';
import { useSnapshot } from './useSnapshot';
import { saveSelection } from '../actions/selection';
import { syncAppState } from '../actions/syncAppState';
import type { Selection } from '../lib/domain';
import { BlockerError } from '../services/Blocker';

export interface SelectionDraft {
  selection: Selection | null;
  isChanged: boolean;
  hasPickerFailed: boolean;
  pick: Operation;
  save: Operation;
}

export function useSelectionDraft(onSaved?: () => void): SelectionDraft {
  const { services, runAction } = useAppContext();
  const { selection: savedSelection, notificationsOn } = useSnapshot(
    (snapshot) => snapshot.settings,
  );
  const [selection, setSelection] = useState(savedSelection);
  const [hasPickerFailed, setHasPickerFailed] = useState(false);

  const pick = useOperation(async () => {
    try {
      // Access can be lost while this screen is open, or between onboarding and a restart.
      if (hasPickerFailed) await requestSinglePromptAccess(services.blocker);
      const picked = await services.blocker.presentPicker(selection?.selectionData ?? null);
      if (picked) setSelection(picked);
      setHasPickerFailed(false);
    } catch (error) {
      if (!(error instanceof BlockerError)) throw error;
      setHasPickerFailed(true);
    }
  });

  const save = useOperation(async () => {
    if ((await runAction((deps) => saveSelection(deps, selection))) !== 'saved') return;
    onSaved?.();
    if (!savedSelection && notificationsOn) {
      await services.notifier.requestPermission();
      await runAction(syncAppState);
    }
  });

  const isChanged = selection?.selectionData !== savedSelection?.selectionData;
  return { selection, isChanged, hasPickerFailed, pick, save };
}
