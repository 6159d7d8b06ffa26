import { useAppContext } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';
import { useOperation, type Operation } from './useOperation';
import { clearSelection } from '../actions/selection';
import { syncAppState } from '../actions/syncAppState';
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
export async function requestSinglePromptAccess(blocker: Blocker): Promise<boolean> {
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
    const isApproved = await requestSinglePromptAccess(services.blocker);
    await runAction(syncAppState);
    navigation.navigate(isApproved ? 'BlockPicker' : 'Authorization');
  });
}

export function useTurnOffBlocking(): Operation {
  const { runAction } = useAppContext();
  return useOperation(() => runAction(clearSelection));
}
