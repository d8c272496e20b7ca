import type { Turbine } from '@turmlog/contract';

import { listFarmTurbines } from './farm';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine } from '../../../tests/fixtures/turbine';

async function namesInFarmOf(turbine: Turbine, others: Partial<Turbine>[]): Promise<string[]> {
  const db = await aDirectoryOf([
    turbine,
    ...others.map((other, index) => aTurbine({ id: `SEE90000000010${index}`, ...other })),
  ]);

  return (await listFarmTurbines(db, turbine)).map(({ name }) => name);
}

test('a farm is listed by the numbers in its names, however the farm is spelled', async () => {
  const others = [{ name: 'WEA 10' }, { name: 'WEA 2', windFarm: 'WP Nordfeld' }];

  expect(await namesInFarmOf(aTurbine(), others)).toEqual(['WEA 2', 'WEA 07', 'WEA 10']);
});

test('planned turbines come last', async () => {
  const names = await namesInFarmOf(aTurbine(), [{ name: 'WEA 01', status: 'planned' }]);

  expect(names).toEqual(['WEA 07', 'WEA 01']);
});

test.each([
  ['the farm next door', { windFarm: 'Windpark Südfeld' }],
  ['a distant farm of the same name', { lat: 47.8123, lon: 10.3123, municipality: 'Kempten' }],
])('%s is left out', async (_, other) => {
  expect(await namesInFarmOf(aTurbine(), [other])).toEqual(['WEA 07']);
});

test('a turbine without a farm stands alone', async () => {
  expect(await namesInFarmOf(aTurbine({ windFarm: null }), [{ windFarm: null }])).toEqual([
    'WEA 07',
  ]);
});
