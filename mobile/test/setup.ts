import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// Timers are fake, so a wait costs no real time and a slow machine cannot fail a test.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5_000 });

// Recorded rather than thrown, because the error boundary or a promise handler would catch a throw.
const consoleMessages = [];
for (const method of ['warn', 'error']) {
  console[method] = (...values) =>
    consoleMessages.push(new Error(`Unexpected console.${method}: ${format(...values)}`));
}

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T06:00:00.000Z'));
  await AsyncStorage.clear();
});

afterEach(() => {
  const [firstMessage] = consoleMessages.splice(0);
  if (firstMessage) {
    throw firstMessage;
  }
});
