import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNativeConnectivity } from './nativeConnectivity';

const API_URL = 'https://api.mauka.example';

it("accepts any response from the server's health route as a connection", async () => {
  createNativeConnectivity(API_URL);

  const [{ reachabilityUrl, reachabilityTest }] = configure.mock.lastCall;
  expect(reachabilityUrl).toBe(`${API_URL}/health`);
  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeConnectivity(API_URL).subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
