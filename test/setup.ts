import '@shopify/flash-list/jestSetup';
import '@i18n/setup';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import {TEST_TIME} from './factories';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();
configure({asyncUtilTimeout: 3000});

let consoleProblems: unknown[];

beforeEach(() => {
  jest.useFakeTimers({now: TEST_TIME});
  consoleProblems = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...message) => {
      consoleProblems.push(message);
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleProblems).toEqual([]);
});
