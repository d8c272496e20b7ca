import { findNearestTurbines } from './nearest';
import { searchTurbines } from './search';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';
import { METRES_PER_DEGREE } from '../../rules/geo';

const HERE = { lat: 52, lon: 10 };

test('of more namesakes than the list shows, the nearest comes first', async () => {
  const namesakes = Array.from({ length: 250 }, (_, index) =>
    aTurbine({ id: `far-${index}`, name: 'WEA 1', windFarm: 'WEA 1' }),
  );
  const db = await aDirectoryOf([...namesakes, aTurbine({ id: 'here', name: 'WEA01', ...HERE })]);

  expect((await searchTurbines(db, 'WEA 1', NO_FILTERS, HERE)).turbines[0]?.id).toBe('here');
});

test('a better match comes before a nearer one', async () => {
  const db = await aDirectoryOf([
    aTurbine({ id: 'near', name: 'Bergen', ...HERE }),
    aTurbine({ id: 'exact', name: 'Berg' }),
  ]);

  expect((await searchTurbines(db, 'Berg', NO_FILTERS, HERE)).turbines).toMatchObject([
    { id: 'exact' },
    { id: 'near' },
  ]);
});

test('the nearest turbines are those in a circle, by distance on the ground', async () => {
  const db = await aDirectoryOf([
    aTurbine({ id: '890 m north', lat: 52.008, lon: 10 }),
    aTurbine({ id: '820 m east', lat: 52, lon: 10.012 }),
    aTurbine({ id: '1210 m north-east', lat: 52.008, lon: 10.012 }),
  ]);

  expect(await findNearestTurbines(db, HERE, { radiusM: 1000, limit: 5 })).toMatchObject([
    { id: '820 m east' },
    { id: '890 m north' },
  ]);
});

test.each([
  [90, 'standing'],
  [110, 'planned'],
])('with a standing turbine %d m behind a planned one, the %s one is first', async (gapM, id) => {
  const db = await aDirectoryOf([
    aTurbine({ id: 'planned', status: 'planned', ...HERE }),
    aTurbine({ id: 'standing', lat: 52 + gapM / METRES_PER_DEGREE, lon: 10 }),
  ]);

  expect(await findNearestTurbines(db, HERE, { radiusM: 1000, limit: 1 })).toMatchObject([{ id }]);
});

test('a planned turbine follows right after the one that stands on its spot', async () => {
  const db = await aDirectoryOf([
    aTurbine({ id: 'planned', status: 'planned', ...HERE }),
    aTurbine({ id: 'standing', lat: 52.0005, lon: 10 }),
    aTurbine({ id: 'next', lat: 52.003, lon: 10 }),
  ]);

  const nearest = await findNearestTurbines(db, HERE, { radiusM: 1000, limit: 4 });

  expect(nearest.map(({ id }) => id)).toEqual(['standing', 'planned', 'next']);
});

test.each(['Lochtum WEA 7', 'WKA7', 'WEA-07/1150546'])(
  'on site, "WEA 07" finds %s before a namesake far away',
  async (name) => {
    const db = await aDirectoryOf([
      aTurbine({ id: 'far', name: 'WEA 07' }),
      aTurbine({ id: 'here', name, ...HERE }),
    ]);

    expect((await searchTurbines(db, 'WEA 07', NO_FILTERS, HERE)).turbines[0]?.id).toBe('here');
  },
);

test('on site, the exact name comes before a longer one that is a little nearer', async () => {
  const db = await aDirectoryOf([
    aTurbine({ id: 'successor', name: 'WEA 07 neu', lat: 52.003, lon: 10 }),
    aTurbine({ id: 'exact', name: 'WEA 07', lat: 52.004, lon: 10 }),
  ]);

  expect((await searchTurbines(db, 'WEA 07', NO_FILTERS, HERE)).turbines[0]?.id).toBe('exact');
});

test.each(['WEA 70', 'WEA 3 N149/5.7'])('on site, %s is not taken for "WEA 07"', async (name) => {
  const db = await aDirectoryOf([
    aTurbine({ id: 'far', name: 'WEA 07' }),
    aTurbine({ id: 'here', name, ...HERE }),
  ]);

  expect((await searchTurbines(db, 'WEA 07', NO_FILTERS, HERE)).turbines[0]?.id).toBe('far');
});
