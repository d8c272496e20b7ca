import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { Links } from '../types/services';

export const links: Links = {
  async openDirections({ lat, lon }) {
    const place = `${lat},${lon}`;

    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${place}` : `geo:${place}?q=${place}`,
    );
  },
  async dial(number) {
    await Linking.openURL(`tel:${number}`);
  },

  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
