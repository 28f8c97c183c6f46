import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';

import type { LinkOpener } from './services';

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    try {
      // isInternetReachable can be false on a working VPN, so isConnected decides.
      const { isConnected } = await getNetworkStateAsync();
      if (!isConnected) return 'offline';
      await openURL(url);
      return 'opened';
    } catch {
      return 'refused';
    }
  },
};
