import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// Timers are fake, so a wait costs no real time and a slow machine cannot fail a test.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5_000 });

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T06:00:00.000Z'));
  await AsyncStorage.clear();
});
