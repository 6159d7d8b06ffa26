import { useState } from 'react';

import { useAppContext } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';
import { useOperation, type Operation } from './useOperation';
import { useSnapshot } from './useSnapshot';
import { clearSelection, saveSelection } from '../actions/selection';
import { syncAppState } from '../actions/syncAppState';
import type { Selection } from '../lib/domain';
import { BlockerError, type Blocker, type BlockerCapabilities } from '../services/Blocker';

/** A refusal by the system, such as on a restricted device, leads to the same screen as a denial. */
async function requestAccess(blocker: Blocker): Promise<boolean> {
  try {
    return (await blocker.requestAuthorization()) === 'approved';
  } catch (error) {
    if (error instanceof BlockerError) return false;
    throw error;
  }
}

/** Prompts where one prompt is enough. Usage access is requested only from its disclosure screen. */
export async function requestScreenTimeAccess(blocker: Blocker): Promise<boolean> {
  if (blocker.capabilities.accessKind === 'screenTime') return requestAccess(blocker);
  return (await blocker.getMissingPermissions()).length === 0;
}

export function useBlockerCapabilities(): BlockerCapabilities {
  return useAppContext().services.blocker.capabilities;
}

export function useRequestAccess(onApproved: () => void): Operation {
  const { services, runAction } = useAppContext();
  return useOperation(async () => {
    const isApproved = await requestAccess(services.blocker);
    await runAction(syncAppState);
    if (isApproved) onApproved();
  });
}

export function useReauthorize(): Operation {
  const { services, runAction } = useAppContext();
  const navigation = useAppNavigation();
  return useOperation(async () => {
    await runAction(clearSelection);
    const isApproved = await requestScreenTimeAccess(services.blocker);
    await runAction(syncAppState);
    navigation.navigate(isApproved ? 'BlockPicker' : 'Authorization');
  });
}

export function useTurnOffBlocking(): Operation {
  const { runAction } = useAppContext();
  return useOperation(() => runAction(clearSelection));
}

interface SelectionDraft {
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
      if (hasPickerFailed) await requestScreenTimeAccess(services.blocker);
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
