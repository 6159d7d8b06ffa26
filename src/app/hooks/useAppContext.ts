import { createContext, use } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { Runtime } from '../actions/createRuntime';
import type { EntitlementApi } from '../api/entitlementApi';
import type { Snapshot } from '../db/snapshot';
import type { Services } from '../services/Services';

export interface AppContextValue extends Pick<Runtime, 'runAction' | 'runTask'> {
  services: Services;
  api: EntitlementApi;
  store: StoreApi<Snapshot>;
  /** Resolves to the deep link that launched the app, and to null on later calls. */
  takeLaunchUrl(): Promise<string | null>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside AppContext');
  return context;
}
