import { format } from 'node:util';
import { AccessibilityInfo, View } from 'react-native';
import { installFakeTextInput } from '../fakes/fakeTextInput';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest setup is broken in 2.0.2, so its measurements are replaced here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Reanimated cannot measure under Jest. Null is what it returns for a view without a layout.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(() => null),
}));

// The preset's views never call back, so no popover could open.
View.prototype.measureInWindow = (callback) => callback(0, 0, 390, 844);

installFakeTextInput();

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibility.mockClear();
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0)
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
});
