import type { Turbine } from '@turmlog/contract';

import { searchTurbines } from './search';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';

async function namesFound(query: string, among: Partial<Turbine>[]): Promise<string[]> {
  const db = await aDirectoryOf(
    among.map((facts, index) => aTurbine({ id: `T${index}`, ...facts })),
  );
  const { turbines } = await searchTurbines(db, query, NO_FILTERS);

  return turbines.map((turbine) => turbine.name);
}

const named = (...names: string[]) => names.map((name) => ({ name }));

test.each<[string, Partial<Turbine>]>([
  ['muenster', { municipality: 'Münster' }],
  ['munster', { municipality: 'Münster' }],
  ['MÜNSTER', { municipality: 'Muenster' }],
  ['Mu\u0308nster', { municipality: 'Münster' }],
  ['strasse', { windFarm: 'Alte Straße' }],
  ['E82', { model: 'E-82 E2' }],
  ['e 82', { model: 'E82' }],
  ['E-82', { model: 'E 82' }],
  ['wea7', {}],
  ['wea 007', {}],
  ['itzehoe 7 enercon', {}],
  ['feld', {}],
  ['wp nordfeld', { windFarm: 'Windpark Nordfeld' }],
  ['windpark nordfeld', { windFarm: 'WP Nordfeld' }],
  ['wka 7', {}],
  ['SEE 9123 0567 8901', { id: 'SEE912305678901' }],
  ['see912345678901', { id: 'SEE912345678901' }],
  ['912345678901', { id: 'SEE912345678901' }],
])('"%s" finds WEA 07 with %j', async (query, facts) => {
  expect(await namesFound(query, [facts, PLANNED_VESTAS])).toEqual(['WEA 07']);
});

test('a serial number inside a name matches', async () => {
  expect(await namesFound('782041', named('WEA 1 (E782041)', 'WEA 2'))).toEqual([
    'WEA 1 (E782041)',
  ]);
});

test('an exact name comes before a prefix, and that before the rest', async () => {
  const names = await namesFound('berg', named('Am Berg', 'Bergheim', 'Berg'));

  expect(names).toEqual(['Berg', 'Bergheim', 'Am Berg']);
});

test('"nordfeld 7" finds WEA 07, then WEA 70, and not WEA 17', async () => {
  expect(await namesFound('nordfeld 7', named('WEA 17', 'WEA 70', 'WEA 07'))).toEqual([
    'WEA 07',
    'WEA 70',
  ]);
});

test('the turbines of a farm come in the order of their numbers', async () => {
  expect(await namesFound('nordfeld', named('WEA 10', 'WEA 2'))).toEqual(['WEA 2', 'WEA 10']);
});

test.each(['%', '_', '*', "'", '"', '🙂', "'; DROP --", 'x'.repeat(500), 'wea 7 x '.repeat(70)])(
  'text that no turbine holds finds nothing (%#)',
  async (query) => {
    expect(await namesFound(query, [{}])).toEqual([]);
  },
);

test('a manufacturer filter counts a turbine without a manufacturer as hidden', async () => {
  const db = await aDirectoryOf([aTurbine({ manufacturer: null })]);

  const result = await searchTurbines(db, 'wea', { status: 'both', manufacturers: ['Vestas'] });

  expect(result.hiddenByFilters).toBe(1);
});
