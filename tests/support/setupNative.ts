jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// Node has no idle periods, so a test mounts only the tabs that it visits.
globalThis.requestIdleCallback = () => 0;
globalThis.cancelIdleCallback = () => undefined;
