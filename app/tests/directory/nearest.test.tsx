import { act, screen } from '@testing-library/react-native';

import { HOUR_MILLIS } from '../../src/rules/time';
import { aTurbine } from '../fixtures/turbine';
import { southOfTurbine } from '../phone/TestLocation';
import { openApp } from '../phone/TestPhone';
import { search, settle, tap } from '../phone/user';

const FAR = aTurbine({ id: 'far', name: 'WEA 07', windFarm: 'Alpenblick', lat: 48 });

test('"My location" offers the nearest turbine', async () => {
  const phone = await openApp([FAR, aTurbine()]);
  phone.location.position = southOfTurbine(4000);

  await tap('My location');
  await tap(/^Nearest · 4\skm N/);

  expect(screen.getByText(aTurbine().id)).toBeVisible();
});

test.each([
  ['a known position', 0, /Nordfeld.*300 m$/],
  ['a position from hours ago', 3 * HOUR_MILLIS, /Alpenblick.*Itzehoe$/],
])(
  'with %s, the first of two equal matches is the right one',
  async (_position, ageMillis, firstRow) => {
    const phone = await openApp([FAR, aTurbine()]);
    phone.location.earlierFix = southOfTurbine(300, new Date(Date.now() - ageMillis));

    await search('wea 7');

    expect(screen.getAllByRole('button', { name: /^WEA 07/ })[0]).toHaveTextContent(firstRow);
  },
);

test('a position that arrives during a search is used', async () => {
  const phone = await openApp();
  await search('WEA 07');

  await act(() => phone.location.watchers.forEach((report) => report(southOfTurbine(300))));
  await settle();

  expect(screen.getByText('300 m')).toBeVisible();
});
