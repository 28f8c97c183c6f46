import 'react-native-css-interop/dist/runtime/components';

import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout, so FlashList gets the sizes of a tall window and of short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Reanimated cannot measure either. With every element at the origin, a swipe action is as wide as its row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, width: 0, height: 0, pageX: 0, pageY: 0 }),
}));

// React Native sets this on a phone. React Navigation picks the timing of its effects by it.
Object.assign(globalThis, { navigator: { product: 'ReactNative' } });

const LIBRARY_MESSAGES = [
  // @react-navigation/stack reads InteractionManager on import.
  'InteractionManager has been deprecated',
  // Jest loads the CommonJS build of ReanimatedSwipeable, whose callbacks Babel cannot turn into worklets.
  '[react-native-gesture-handler] Some of the callbacks in the gesture are worklets',
];

let consoleMessages: string[] = [];

function recordMessage(...args: unknown[]) {
  const message = format(...args);
  if (!LIBRARY_MESSAGES.some((prefix) => message.startsWith(prefix))) consoleMessages.push(message);
}

// A warning or an error on the console fails its test. A test that expects one mocks that console method.
function interceptConsole() {
  console.warn = recordMessage;
  console.error = recordMessage;
}

interceptConsole();

afterEach(() => {
  const output = consoleMessages.join('\n');
  consoleMessages = [];
  interceptConsole();
  if (output !== '') throw new Error(`unexpected console output:\n${output}`);
});
