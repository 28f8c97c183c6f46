import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';

import { deviceLinkOpener } from '../deviceLinkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const SOURCE_URL = 'https://source.invalid/act';

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: true });
});

it('opens the url when connected', async () => {
  expect(await deviceLinkOpener.openUrl(SOURCE_URL)).toBe('opened');
  expect(openURL).toHaveBeenCalledWith(SOURCE_URL);
});

it('opens the url on a VPN that reports the internet as unreachable', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await deviceLinkOpener.openUrl(SOURCE_URL)).toBe('opened');
});

it('does not start the browser when offline', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

  expect(await deviceLinkOpener.openUrl(SOURCE_URL)).toBe('offline');
  expect(openURL).not.toHaveBeenCalled();
});

it.each([
  ['openURL', openURL],
  ['getNetworkStateAsync', getNetworkStateAsync],
])('answers "refused" when %s rejects', async (_name, nativeFunction) => {
  (nativeFunction as jest.Mock).mockRejectedValue(new Error('no activity'));

  expect(await deviceLinkOpener.openUrl(SOURCE_URL)).toBe('refused');
});
