import { Linking, Platform } from 'react-native';

import { links } from './links';

test('directions open in the system’s maps app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await links.openDirections({ lat: 53.91, lon: 9.12 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=53.91,9.12',
      android: 'geo:53.91,9.12?q=53.91,9.12',
    }),
  );
});

test('a number opens in the dialler', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await links.dial('+49421123450');

  expect(openURL).toHaveBeenCalledWith('tel:+49421123450');
});
