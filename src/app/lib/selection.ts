import type { Selection } from './domain';

export type SelectionProblem = 'empty' | 'overLimit';

export function countSelectedItems(selection: Selection | null): number {
  if (!selection) return 0;
  return selection.appCount + selection.categoryCount + selection.webDomainCount;
}

export function findSelectionProblem(
  selection: Selection | null,
  maxItemsPerKind: number | null,
): SelectionProblem | null {
  if (!selection || countSelectedItems(selection) === 0) return 'empty';

  const largestCount = Math.max(
    selection.appCount,
    selection.categoryCount,
    selection.webDomainCount,
  );
  return maxItemsPerKind !== null && largestCount > maxItemsPerKind ? 'overLimit' : null;
}
