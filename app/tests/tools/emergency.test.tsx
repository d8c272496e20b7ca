import { screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { HOUR_MILLIS } from '../../src/rules/time';
import { saveSiteNote } from '../../src/storage/work/siteNotes';
import type { Fix } from '../../src/types/location';
import { SITE_NOTE_FIELDS, type SiteNotes } from '../../src/types/siteNotes';
import { anLmra } from '../fixtures/lmra';
import { aTurbine } from '../fixtures/turbine';
import { MORNING } from '../fixtures/weather';
import { southOfTurbine, type TestLocation } from '../phone/TestLocation';
import { aPhone, openApp } from '../phone/TestPhone';
import { openTurbine, settle, tap, type } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob } from '../phone/work';

const NEIGHBOUR = aTurbine({ id: 'SEE900000000008', name: 'WEA 08', lat: 53.905 });

async function openCard(
  position: TestLocation['position'],
  notes: Partial<SiteNotes> = {},
  facts: Partial<Turbine> = {},
) {
  const phone = await aPhone([aTurbine(facts), NEIGHBOUR]);
  phone.location.position = position;
  for (const field of SITE_NOTE_FIELDS) {
    await saveSiteNote(phone.databases.workDb, {
      turbineId: aTurbine().id,
      field,
      text: notes[field] ?? '',
      updatedAt: MORNING.toISOString(),
    });
  }

  await phone.openApp();
  await openTurbine();
  await tap('Emergency card');
  return phone;
}

test.each<[string, () => Promise<unknown>]>([
  ['Map', settle],
  ['Turbine', openTurbine],
  ['Job', goToJob],
  ['an LMRA', () => goToJob().then(() => tap(/No reason to stop/))],
  ['Tools', () => tap('Tools', 'tab')],
])(
  'with no network, no location and an expired trial, 112 is two taps from %s',
  async (_screen, goThere) => {
    const phone = await aPhoneWithJob({ lmras: [anLmra()] });
    phone.billing.setStatus('expired');
    phone.server.signal = 'none';
    phone.location.position = 'denied';
    await phone.openApp();
    await goThere();

    await tap('Emergency card');
    await tap('Call 112');

    expect(phone.links.dial.mock.calls).toEqual([['112']]);
  },
);

test('from an LMRA form the card has the job’s turbine, even one that left the register', async () => {
  await openJob({ job: { turbine: aTurbine({ id: 'gone', municipality: 'Altdorf' }) } });
  await tap('Start LMRA');

  await tap('Emergency card');

  expect(screen.getAllByText('Altdorf')).not.toHaveLength(0);
});

test('the card does not wait for a position', async () => {
  await openCard('silent', { towerId: 'V 248107' });

  expect(screen.getAllByText('V 248107')).not.toHaveLength(0);
});

test.each(['', aTurbine().id])(
  'with the tower ID %j, the register number is not offered',
  async (towerId) => {
    await openCard('denied', { towerId });

    expect(screen.getAllByText('Not noted. Read it off the tower.')).not.toHaveLength(0);
    expect(screen.queryByText(/SEE\d/)).toBeNull();
  },
);

test('an English phone has the text in German too, and it asks for height rescue', async () => {
  await openCard('denied');

  await tap('Nacelle', 'radio');

  expect(
    screen.getByText(
      'Die Person ist in der Gondel in etwa 149 Metern Höhe. Wir brauchen Höhenrettung und Notarzt.',
    ),
  ).toBeVisible();
});

test('the phone’s position stands apart from the register’s, with its accuracy and age', async () => {
  await openCard(southOfTurbine(100), { towerId: 'V 248107' });

  expect(screen.getByText(/^53\.90910°/)).toBeVisible();
  expect(screen.getByText('Position of the phone, ±5 m, just now')).toBeVisible();
});

test.each([
  [199, 0],
  [201, 1],
])('%d m from the turbine there are %d warnings', async (metres, count) => {
  await openCard(southOfTurbine(metres));

  expect(screen.queryAllByText(/from this turbine\.$/)).toHaveLength(count);
});

test('opening the card asks for no permission', async () => {
  const { location } = await openApp();
  const locate = jest.spyOn(location, 'locate');

  await tap('Emergency card');

  expect([...locate.mock.calls, ...location.requestPermission.mock.calls]).toEqual([]);
});

test('"Allow location" asks, and the position follows', async () => {
  const phone = await openCard('denied');
  phone.location.position = southOfTurbine(0);

  await tap('Allow location');

  expect(phone.location.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^Position of the phone, ±5/)).toBeVisible();
});

test('leaving the card stops following the phone', async () => {
  const phone = await openCard(southOfTurbine(0));

  await tap('Back');

  expect(phone.location.watchers.size).toBe(0);
});

test.each([
  [false, ['Call 112', 'Call control room']],
  [true, ['Call control room', 'Call 112']],
])('with offshore %s the calls come in the order %j', async (offshore, order) => {
  await openCard('denied', { controlRoom: '040 66969 210' }, { offshore });

  expect(screen.getAllByRole('button', { name: /^Call/ })).toEqual(
    order.map((name) => screen.getByRole('button', { name })),
  );
});

test('a neighbour in the same farm has the control room’s number too', async () => {
  const phone = await openCard(southOfTurbine(500), { controlRoom: '040 66969 210' });
  await tap('Change');
  await tap(/^WEA 08/);

  await tap('Call control room');

  expect(phone.links.dial).toHaveBeenCalledWith('+494066969210');
});

describe('from the map, after another turbine was viewed', () => {
  async function openFromMap(position: TestLocation['position'], earlierFix: Fix | null = null) {
    const phone = await openCard(position);
    phone.location.earlierFix = earlierFix;
    await tap('Back');
    await tap('Back');
    await tap('Map', 'tab');
    await tap('Emergency card');
  }

  test('no turbine is assumed', async () => {
    await openFromMap(southOfTurbine(0));

    expect(screen.getByText('No turbine chosen')).toBeVisible();
  });

  test('the nearest turbines are offered, nearest first', async () => {
    await openFromMap(southOfTurbine(500));

    expect(screen.getAllByRole('button', { name: /^WEA/ })[0]).toHaveTextContent(/^WEA 08.*56 m$/);
  });

  test('a picked turbine fills the card', async () => {
    await openFromMap(southOfTurbine(500));

    await tap(/^WEA 08/);

    expect(screen.getByText('WEA 08 · Windpark Nordfeld')).toBeVisible();
  });

  test('without a position the turbine can be searched for', async () => {
    await openFromMap('denied');

    await tap('Search for a turbine');
    await type('Search turbines', 'wea 8');
    await tap(/^WEA 08/);

    expect(screen.getByText('WEA 08 · Windpark Nordfeld')).toBeVisible();
  });

  test('inside a tower the last known position shows, with a warning of its age', async () => {
    await openFromMap('silent', southOfTurbine(0, new Date(Date.now() - 2 * HOUR_MILLIS)));

    expect(screen.getByText(/^The phone’s position is old \(2 h ago\)/)).toBeVisible();
  });
});
