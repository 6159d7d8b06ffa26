import type { ActionDependencies } from './dependencies';
import { endSpendSession } from './endSpendSession';
import { syncBlocker } from './syncBlocker';
import { runInTransaction } from '../db/preparedQueries';
import { getSettings, updateSelection, updateSettings } from '../db/settings';
import type { Selection } from '../lib/domain';
import { findSelectionProblem, type SelectionProblem } from '../lib/selection';

export async function saveSelection(
  deps: ActionDependencies,
  selection: Selection | null,
): Promise<SelectionProblem | 'saved'> {
  const problem = findSelectionProblem(selection, deps.blocker.capabilities.maxItemsPerKind);
  if (problem) return problem;

  const settings = await getSettings(deps.db);
  if (selection?.selectionData !== settings.selection?.selectionData) {
    await endSpendSession(deps, 'manual');
  }
  await runInTransaction(deps.db, async (tx) => {
    await updateSelection(tx, selection);
    // The selection is the last onboarding step before Home.
    await updateSettings(tx, { onboardingStep: 'templates' });
  });
  await syncBlocker(deps);
  return 'saved';
}

/** Turns blocking off. Re-authorize starts here too, because revocation voids the selection's tokens. */
export async function clearSelection(deps: ActionDependencies): Promise<void> {
  await endSpendSession(deps, 'manual');
  await updateSelection(deps.db, null);
  await syncBlocker(deps);
}
