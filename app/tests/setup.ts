import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { focusManager, onlineManager } from '@tanstack/react-query';

import { MORNING } from './fixtures/weather';

// Reanimated is mocked because each test file would load a thousand modules for it. Only swiping a
// row away uses it, and the browser tests cover that gesture.
jest.mock('react-native-reanimated', () => undefined);
jest.mock('react-native-worklets', () => ({}));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// React reads this clock for every component that it renders. The preset's mock records each call,
// so a plain function replaces it.
performance.now = () => 0;

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
