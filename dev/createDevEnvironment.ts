import Constants from 'expo-constants';
import { AsyncStorage } from 'expo-sqlite/kv-store';
import type { StoreApi } from 'zustand/vanilla';

import { FakeDevice } from './FakeDevice';
import { createTokenProvider } from '../src/app/services/device/createTokenProvider';
import { createUuid } from '../src/app/services/device/createUuid';
import { deviceClock } from '../src/app/services/device/deviceClock';
import { deviceLifecycle } from '../src/app/services/device/deviceLifecycle';
import { openSqliteConnection } from '../src/app/services/device/openSqliteConnection';
import type { Services } from '../src/app/services/Services';

const DEVELOPMENT_SERVER_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 8000);
const MIN_WRITE_INTERVAL_MS = 150;

export interface DevEnvironment {
  device: FakeDevice;
  services: Services;
}

/** The server runs beside Metro, so a phone reaches it at the host that served the bundle. */
function getServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_SERVER_PORT}`;
}

/** A reload restarts only the app, so the simulated device must outlive it. */
async function persistStore<State>(key: string, store: StoreApi<State>): Promise<void> {
  const storedJson = await AsyncStorage.getItemAsync(key);
  if (storedJson) store.setState(JSON.parse(storedJson) as State);

  // One queued write stores every change that happens before it starts.
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;
  store.subscribe(() => {
    if (isWriteQueued) return;
    isWriteQueued = true;
    lastWrite = lastWrite.then(async () => {
      isWriteQueued = false;
      await AsyncStorage.setItemAsync(key, JSON.stringify(store.getState()));
      await new Promise((resolve) => setTimeout(resolve, MIN_WRITE_INTERVAL_MS));
    });
  });
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const device = new FakeDevice(deviceClock, createUuid);
  await persistStore('clock', device.clock.store);
  await persistStore('blocker', device.blocker.store);
  await persistStore('notifier', device.notifier.store);
  await persistStore('api', device.api.store);
  deviceLifecycle.addChangeListener(() =>
    device.lifecycle.setForeground(deviceLifecycle.isForeground()),
  );

  const services = device.createServices({
    baseUrl: getServerUrl(),
    getInstallationToken: createTokenProvider(AsyncStorage),
    openConnection: openSqliteConnection,
  });
  return { device, services };
}
