import type { Turbine } from '@turmlog/contract';

import { searchTurbines } from './search';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';

const NOTED = aTurbine({ name: 'WEA 07', windFarm: 'Nordfeld', manufacturer: 'Enercon' });

async function searchWithB12Noted(query: string, register: Turbine[], filters = NO_FILTERS) {
  const db = await aDirectoryOf(register);

  return searchTurbines(db, query, filters, null, [{ turbine: NOTED, towerId: 'B-12' }]);
}

test('a noted tower ID comes before the same name in the register', async () => {
  const namesake = aTurbine({ id: 'SEE900000000001', name: 'B12' });

  expect((await searchWithB12Noted('b 12', [namesake, NOTED])).turbines).toEqual([NOTED, namesake]);
});

test('a noted tower ID can be typed with its farm', async () => {
  expect((await searchWithB12Noted('Nordfeld B12', [NOTED])).turbines).toEqual([NOTED]);
});

test('a turbine with a noted tower ID is listed once', async () => {
  expect((await searchWithB12Noted('Nordfeld', [NOTED])).turbines).toEqual([NOTED]);
});

test('a noted tower ID finds a turbine that has left the register', async () => {
  expect((await searchWithB12Noted('B12', [PLANNED_VESTAS])).turbines).toEqual([NOTED]);
});

test('the filters also hide a match by tower ID', async () => {
  const result = await searchWithB12Noted('B12', [NOTED], {
    status: 'both',
    manufacturers: ['Vestas'],
  });

  expect(result).toMatchObject({ turbines: [], hiddenByFilters: 1 });
});
