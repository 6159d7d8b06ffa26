import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export const deviceLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  addChangeListener: (listener) => AppState.addEventListener('change', listener),
};
