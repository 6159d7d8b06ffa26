import './global.css';

import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceNetwork } from './src/app/services/device/createDeviceNetwork';
import { createDeviceNotifier } from './src/app/services/device/createDeviceNotifier';
import { createTokenProvider } from './src/app/services/device/createTokenProvider';
import { createUuid } from './src/app/services/device/createUuid';
import { deviceBilling } from './src/app/services/device/deviceBilling';
import { deviceClock } from './src/app/services/device/deviceClock';
import { deviceFileSharer } from './src/app/services/device/deviceFileSharer';
import { deviceLifecycle } from './src/app/services/device/deviceLifecycle';
import { createDeviceBlocker } from './src/app/services/device/nativeBlocker';
import { openSqliteConnection } from './src/app/services/device/openSqliteConnection';
import type { Services } from './src/app/services/Services';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;

const services: Services = {
  api: {
    baseUrl: typeof apiUrl === 'string' ? apiUrl : null,
    adapter: getAdapter('xhr'),
    getInstallationToken: createTokenProvider(SecureStore),
  },
  billing: deviceBilling,
  blocker: createDeviceBlocker(),
  clock: deviceClock,
  fileSharer: deviceFileSharer,
  lifecycle: deviceLifecycle,
  network: createDeviceNetwork(),
  notifier: createDeviceNotifier(),
  createId: createUuid,
  openConnection: openSqliteConnection,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
