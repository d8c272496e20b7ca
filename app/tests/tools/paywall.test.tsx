import { act, screen } from '@testing-library/react-native';

import type { FakeBilling } from '../../../dev/FakeBilling';
import { samplePublisher } from '../../../dev/stand-ins/samplePublisher';
import { openApp } from '../phone/TestPhone';
import { openTurbine, settle, tap, waitMinutes } from '../phone/user';

const SUBSCRIBE = 'Subscribe for 4,99 € a month';

const lock = () => screen.queryByRole('button', { name: 'Days 4–14 locked' });

async function openPaywall(store: Partial<FakeBilling> = {}) {
  const phone = await openApp();
  Object.assign(phone.billing, store);
  await openTurbine();
  await tap('Forecast');
  await tap('Unlock all 14 days');

  return phone;
}

test.each(['Start free month', SUBSCRIBE, 'Restore purchases'])(
  '"%s" leads back to the whole forecast',
  async (button) => {
    await openPaywall({ hasEarlierPurchase: true });

    await tap(button);

    expect(screen.getByRole('button', { name: /^Wed 20 Jan/ })).toBeVisible();
  },
);

test.each([SUBSCRIBE, 'Restore purchases'])(
  'when "%s" fails, the paywall says so',
  async (button) => {
    await openPaywall({ fails: true });

    await tap(button);

    expect(screen.getByText(/Nothing has changed/)).toBeVisible();
  },
);

test('a failed purchase unlocks nothing', async () => {
  await openPaywall({ fails: true });

  await tap(SUBSCRIBE);
  await tap('Close');

  expect(lock()).toBeVisible();
});

test('a restore that finds nothing says so', async () => {
  await openPaywall();

  await tap('Restore purchases');

  expect(screen.getByText('No subscription was found.')).toBeVisible();
});

test('with nothing on sale there is no price and no dead button', async () => {
  await openPaywall({ offer: null });

  expect(screen.queryAllByRole('button', { name: /Subscribe|Restore/ })).toEqual([]);
});

test('Terms opens the publisher’s page', async () => {
  const phone = await openPaywall();

  await tap('Terms');

  expect(phone.links.openWebPage).toHaveBeenCalledWith(samplePublisher.termsUrl);
});

test('a trial that ends while the app is open locks the forecast again', async () => {
  await openPaywall();
  await tap('Start free month');

  await waitMinutes(31 * 24 * 60 + 1);

  expect(lock()).toBeVisible();
});

test('a change that the store reports takes effect at once', async () => {
  const phone = await openPaywall();
  await tap('Close');

  await act(() => phone.billing.setStatus('active'));
  await settle();

  expect(lock()).toBeNull();
});
