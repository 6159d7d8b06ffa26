import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';
import type { Snapshot } from '../db/snapshot';

/** Unchanged parts of the snapshot keep their identity, so a component renders only for its own. */
export function useSnapshot<Value>(select: (snapshot: Snapshot) => Value): Value {
  return useStore(useAppContext().store, select);
}
