import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// The first query of a file waits for Babel when the Jest cache is cold.
configure({ asyncUtilTimeout: 10_000 });

// @react-navigation/stack 7 triggers this deprecation warning when it is imported.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated'))
    printWarning(...values);
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
});
