import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// react-native-modal reads this deprecated export, which warns once per test file with a long stack.
const warn = jest.spyOn(console, 'warn').mockImplementation();
Reflect.get(jest.requireActual('react-native'), 'InteractionManager');
warn.mockRestore();

// Many tests inject failures on purpose.
jest.mock('../../src/app/services/logFailure');
