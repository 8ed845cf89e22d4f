/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use imports. */
import 'react-native-gesture-handler/jestSetup';

import fc from 'fast-check';
import { Headers, Request, Response } from 'whatwg-fetch';

// A phone has these classes from React Native's polyfill, which differs from Node's implementation.
Object.assign(globalThis, { Headers, Request, Response });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library installs this mock by its path, and it lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// The library's mock lacks the flag that its default export, the non-modal sheet, needs.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./bottomSheetModalMock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-US', decimalSeparator: '.' }];
  return { useLocales: jest.fn(() => locales), getCalendars: () => [{ timeZone: 'Asia/Jakarta' }] };
});
// FlashList 2.0.2's own jestSetup replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

fc.configureGlobal({ seed: 20250302 });
