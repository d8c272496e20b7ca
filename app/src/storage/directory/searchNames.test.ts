import type { Turbine } from '@turmlog/contract';

import { searchTurbines } from './search';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';
import type { TowerIds } from '../../types/directory';

type Facts = Partial<Turbine>;

async function search(query: string, among: Facts[], towerIds: TowerIds = {}) {
  const db = await aDirectoryOf(
    among.map((facts, index) => aTurbine({ id: `T${index}`, ...facts })),
  );
  const { turbines, similar } = await searchTurbines(db, query, NO_FILTERS, null, towerIds);

  return { full: turbines.map(({ name }) => name), similar: similar.map(({ name }) => name) };
}

test.each<[string, Facts]>([
  ['E 820001', { name: '820001' }],
  ['NX-70001', { name: 'WEA Heide 70001', manufacturer: 'Nordex' }],
  ['R 300001', { name: '300001', manufacturer: 'Senvion' }],
  ['SN 1150001', { name: 'WKA 1150001' }],
  ['Nordfeld WEA 3', { name: 'WPN-03' }],
  ['Windpark Eichfeld', { windFarm: 'Eichfeld' }],
  ['Nordfeld Nr. 7', {}],
  ['MaStR-Nr. SEE912345678901', { id: 'SEE912345678901' }],
  ['Itzehoe WEA 7 REpower', { manufacturer: 'Senvion' }],
  ['Sankt Wendel', { municipality: 'St. Wendel' }],
  ['St. Wendel', { municipality: 'Sankt Wendel' }],
])('"%s" matches %j in full', async (query, facts) => {
  expect(await search(query, [PLANNED_VESTAS, facts])).toEqual({
    full: [aTurbine(facts).name],
    similar: [],
  });
});

test.each<[string, Facts]>([
  ['Trebichau 7', { windFarm: 'Trebbichau' }],
  ['Trebbbichau 7', { windFarm: 'Trebbichau' }],
  ['Drebbichau 7', { name: 'Trebbichau 7' }],
  ['Buechte 7', { windFarm: 'Beuchte' }],
  ['Bvoenau 7', { municipality: 'Bovenau' }],
  ['Bad Lauchsädt 7', { municipality: 'Bad Lauchstädt' }],
  ['Nordfeld WKA 3 Vensys 100 2,5MW', { name: 'Nordfeld 3', manufacturer: 'Vensys' }],
  ['Nordfeld WKA 2 Enercon E-82 - SN 820001', { name: '820001', windFarm: null }],
  ['0846', { name: 'WKA 1150846' }],
  ['301464', { id: 'SEE900000301464' }],
])('"%s" has %j first among the similar ones', async (query, facts) => {
  const { full, similar } = await search(query, [{ name: 'WEA 2' }, facts]);

  expect(full).toEqual([]);
  expect(similar[0]).toBe(aTurbine(facts).name);
});

test('a maker’s letters with a whole serial come before a name that only begins so', async () => {
  const among = [{ name: 'V 220010-03' }, { name: 'WEA 22001', manufacturer: 'Vestas' }];

  expect((await search('V 22001', among)).full).toEqual(['WEA 22001', 'V 220010-03']);
});

test('the same serial of another maker is only similar', async () => {
  expect(await search('V 22001', [{ name: '22001' }])).toEqual({ full: [], similar: ['22001'] });
});

test('a turbine’s number is not found in a type', async () => {
  const among = [{ name: 'WKA 2', model: 'N133' }, { name: 'NX80001-13' }];

  expect((await search('Nordfeld WKA 13', among)).full).toEqual(['NX80001-13']);
});

test('a number before the last word matches only whole', async () => {
  expect((await search('7 Nordfeld', [{ name: 'WEA 70' }, {}])).full).toEqual(['WEA 07']);
});

test('a filler alone finds only the turbines that have it', async () => {
  expect((await search('Windpark', [{ name: 'A', windFarm: null }, {}])).full).toEqual(['WEA 07']);
});

test('"Sankt" alone does not find every "st"', async () => {
  const among = [PLANNED_VESTAS, { municipality: 'Sankt Wendel' }];

  expect((await search('Sankt', among)).full).toEqual(['WEA 07']);
});

test('a noted tower ID comes before the same name in the register', async () => {
  expect((await search('b 12', [{ name: 'B12' }, {}], { T1: 'B-12' })).full).toEqual([
    'WEA 07',
    'B12',
  ]);
});

test('a noted tower ID can be typed with its farm', async () => {
  expect((await search('Nordfeld B12', [{}], { T0: 'B-12' })).full).toEqual(['WEA 07']);
});

test('a turbine with a noted tower ID is listed once', async () => {
  expect((await search('Nordfeld', [{}], { T0: 'B-12' })).full).toEqual(['WEA 07']);
});

test('coordinates find the turbines around them, nearest first', async () => {
  const among = [
    { name: 'Far', lat: 52.01, lon: 10.53 },
    { name: 'Near', lat: 52, lon: 10.53 },
    {},
  ];

  expect((await search('51,9974, 10,527', among)).full).toEqual(['Near', 'Far']);
});

test('no guess takes the place of a match that the filters hide', async () => {
  const db = await aDirectoryOf([
    aTurbine(),
    aTurbine({ id: 'T', name: 'WEA 8', status: 'planned' }),
  ]);

  const result = await searchTurbines(db, 'Nordfeld 8', { status: 'existing', manufacturers: [] });

  expect(result).toMatchObject({ similar: [], hiddenByFilters: 1 });
});
