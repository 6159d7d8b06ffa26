import { getLocales } from 'expo-localization';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createDevEnvironment, type DevEnvironment } from './createDevEnvironment';
import { loadSampleHistory } from './loadSampleHistory';
import { App } from '../src/App';
import { DeviceSimulator } from './simulator/DeviceSimulator';
import { SystemOverlays } from './simulator/SystemOverlays';
import { createRuntime } from '../src/app/actions/createRuntime';
import { findLanguage } from '../src/app/hooks/useLocalization';
import { Spinner } from '../src/common/ui';
import { createI18n } from '../src/locales/i18n';

const APP_SHUTDOWN_MS = 200;

async function writeSampleHistory({ device, services }: DevEnvironment): Promise<void> {
  const { t } = createI18n(findLanguage(getLocales()));
  const runtime = await createRuntime({ services, t, onSnapshot: () => undefined });
  // One commit instead of hundreds, each of which would wait for the disk.
  await runtime.runTask((deps) =>
    deps.db.transaction((tx) => loadSampleHistory({ ...deps, db: tx }, device)),
  );
  await runtime.close();
}

export function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [isAppRunning, setIsAppRunning] = useState(true);

  useEffect(() => {
    void createDevEnvironment().then(setEnvironment);
  }, []);
  if (!environment) return null;

  /** Stops the app, so that `task` has the database to itself, and then launches it again. */
  async function restartApp(task?: () => Promise<void> | void): Promise<void> {
    setIsAppRunning(false);
    await new Promise((resolve) => setTimeout(resolve, APP_SHUTDOWN_MS));
    try {
      await task?.();
    } finally {
      setIsAppRunning(true);
    }
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isAppRunning ? (
        <App services={environment.services} />
      ) : (
        <View className="flex-1 bg-navy">
          <Spinner label="Restarting" color="onGradient" className="flex-1" />
        </View>
      )}
      <SystemOverlays device={environment.device} />
      <DeviceSimulator
        isHidden={!isAppRunning}
        device={environment.device}
        onRestartApp={(task) => void restartApp(task)}
        onLoadSampleHistory={() => void restartApp(() => writeSampleHistory(environment))}
      />
    </SafeAreaProvider>
  );
}
