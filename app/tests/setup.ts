import '@shopify/flash-list/jestSetup';
// The first import registers the clean-up after each test, so it must not happen inside a `describe`.
import '@testing-library/react-native';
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
  // Jest holds on to the last test's clock, whose pending timers would keep that app in memory.
  jest.clearAllTimers();
  jest.useFakeTimers({ now: MORNING });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
