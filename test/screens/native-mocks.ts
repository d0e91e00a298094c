import { Dimensions, NativeModules } from 'react-native';

// React Native's preset has a font scale of 2, at which the screens leave out their decoration.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// The preset has no mock of this module.
NativeModules.ToastAndroid = { getConstants: () => ({ LONG: 1 }), show: () => {} };

// Third-party libraries with native code, each replaced by the mock that it ships.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// react-native-modal calls InteractionManager, which React Native has deprecated. Every other warning is printed.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) printWarning(message, ...details);
};

// FlashList renders no row until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 375, height: 667 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 375, height: 667 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// expo-router's testing library installs this mock, which lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
