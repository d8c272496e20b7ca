import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { focusManager, onlineManager } from '@tanstack/react-query';

import { MORNING } from './fixtures/weather';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
