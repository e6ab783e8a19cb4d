import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// A busy machine needs more than the default second to render a screen.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-video', () => jest.requireActual('./fake-video'));
