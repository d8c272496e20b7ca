import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { focusManager, onlineManager } from '@tanstack/react-query';

import { MORNING } from './fixtures/weather';

// Reanimated is a thousand modules for each test file to load. Only the swipe on a favorite uses it,
// and that takes a finger, so it is tested in the browser.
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

// React reads this clock for every component that it draws, and the preset's mock records each call.
performance.now = () => 0;

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
