require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

// react-native-gesture-handler calls getUIRuntimeHolder, which throws outside a native runtime.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { cleanup, configure } = require('@testing-library/react-native/pure');

// The default of 1 s is shorter than the app's typing delay plus one pause of a busy machine.
// A time limit that the app must keep is tested with fake timers.
configure({ asyncUtilTimeout: 10_000 });

// Testing Library waits one macrotask before it unmounts, in which the timers of React Navigation
// and VirtualizedList would update state outside act().
afterEach(cleanup);

// A query's garbage-collection timer outlives its test, and must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
