require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

// The library's own mock: the native provider renders nothing until it is measured.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock: a real sheet needs layout events to open.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
