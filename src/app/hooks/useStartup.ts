import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppContextValue } from './useAppContext';
import { LOCAL_QUERY_KEY } from './useLocalQuery';
import { createRuntime } from '../actions/createRuntime';
import { createEntitlementApi } from '../api/entitlementApi';
import { DatabaseTooNewError } from '../db/migrateDatabase';
import { logFailure } from '../services/logFailure';
import type { Services } from '../services/Services';

export type StartupFailure = 'storage' | 'tooNew';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; context: AppContextValue; close(): Promise<void> }
  | { status: 'failed'; failure: StartupFailure };

export interface Startup {
  state: StartupState;
  retry: () => void;
}

function createLaunchUrlReader({ notifier }: Services): () => Promise<string | null> {
  let isTaken = false;
  return async () => {
    if (isTaken) return null;
    isTaken = true;
    return notifier.takeLaunchUrl() ?? Linking.getInitialURL();
  };
}

async function startApp(
  services: Services,
  i18next: i18n,
  queryClient: QueryClient,
): Promise<StartupState> {
  try {
    const { initialSnapshot, runAction, runTask, close } = await createRuntime({
      services,
      t: i18next.t,
      onSnapshot(snapshot) {
        store.setState(replaceEqualDeep(store.getState(), snapshot), true);
        void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
      },
    });
    const store = createStore(() => initialSnapshot);
    const takeLaunchUrl = createLaunchUrlReader(services);
    const api = createEntitlementApi(services.api);
    return {
      status: 'ready',
      context: { services, api, store, runAction, runTask, takeLaunchUrl },
      close,
    };
  } catch (error) {
    logFailure(error);
    return {
      status: 'failed',
      failure: error instanceof DatabaseTooNewError ? 'tooNew' : 'storage',
    };
  }
}

export function useStartup(services: Services, i18next: i18n, queryClient: QueryClient): Startup {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const startup = startApp(services, i18next, queryClient);
    void startup.then(setState);
    return () => {
      void startup.then((result) => (result.status === 'ready' ? result.close() : undefined));
    };
  }, [services, i18next, queryClient, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retry };
}
