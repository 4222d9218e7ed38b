import NetInfo from '@react-native-community/netinfo';
import { network } from '../../services/network.js';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('importing the adapter turns the reachability probe off', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected=%s gives isOffline=%s', async (isConnected, expectedResult) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await network.isOffline()).toBe(expectedResult);
});
