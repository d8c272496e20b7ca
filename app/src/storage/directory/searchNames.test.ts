import type { Turbine } from '@turmlog/contract';

import { searchTurbines } from './search';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';

type Facts = Partial<Turbine>;

const WEA_07 = { name: 'WEA 07', windFarm: 'Windpark Nordfeld' };

async function search(query: string, among: Facts[]) {
  const db = await aDirectoryOf(
    among.map((facts, index) => aTurbine({ id: `T${index}`, ...facts })),
  );
  const { turbines, similar } = await searchTurbines(db, query, NO_FILTERS);

  return { full: turbines.map(({ name }) => name), similar: similar.map(({ name }) => name) };
}

test.each<[string, string, Facts]>([
  ['Enercon’s letter', 'E 820001', { name: '820001', manufacturer: 'Enercon' }],
  ['Nordex’s letters', 'NX-70001', { name: 'WEA Heide 70001', manufacturer: 'Nordex' }],
  ['a former manufacturer’s letter', 'R 300001', { name: '300001', manufacturer: 'Senvion' }],
  ['a serial’s label', 'SN 1150001', { name: 'WKA 1150001' }],
  ['an added "WEA"', 'Nordfeld WEA 3', { name: 'WPN-03', windFarm: 'Nordfeld' }],
  ['an added "Windpark"', 'Windpark Eichfeld', { windFarm: 'Eichfeld' }],
  ['another label', 'Nordfeld Nr. 7', WEA_07],
  ['a register number’s label', 'MaStR-Nr. SEE912345678901', { id: 'SEE912345678901' }],
  ['a manufacturer’s former name', 'WEA 7 REpower', { ...WEA_07, manufacturer: 'Senvion' }],
  ['"Sankt" for "St."', 'Sankt Wendel', { municipality: 'St. Wendel' }],
  ['"St." for "Sankt"', 'St. Wendel', { municipality: 'Sankt Wendel' }],
  ['digits in groups', 'E 820 001', { name: '820001', manufacturer: 'Enercon' }],
  ['a group that looks like a type', 'E 82 4001', { name: '824001', manufacturer: 'Enercon' }],
  ['a group with a leading zero', '115 0001', { name: 'WKA 1150001' }],
  ['dots between groups', '1.150.001', { name: 'WKA 1150001' }],
  ['a register number in groups', '912 345 678 901', { id: 'SEE912345678901' }],
  ['a register number’s first groups', 'SEE 912 345 678', { id: 'SEE912345678901' }],
])('a query with %s matches in full: %s', async (_rule, query, facts) => {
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

test.each([
  'Bürgerwindpark Eichfeld 7',
  'Windfeld Eichfeld 7',
  'Energiepark Eichfeld 7',
  'Windfarm Eichfeld 7',
  'Standort Eichfeld 7',
  'Eichfeld Turm 7',
  'Eichfeld GbR 7',
])('the generic word in "%s" does not lead to another farm', async (query) => {
  const otherFarm = { name: 'WKA 7', windFarm: query.replace('Eichfeld', 'Nackel') };

  expect((await search(query, [otherFarm, { name: 'WEA 07', windFarm: 'Eichfeld' }])).full).toEqual(
    ['WEA 07'],
  );
});

test('numbers that match as typed are not joined', async () => {
  expect((await search('820 001', [{ name: '820001' }, { name: '820-1' }])).full).toEqual([
    '820-1',
  ]);
});

test('two short numbers are not joined', async () => {
  expect((await search('WEA 2 3', [{ name: 'WEA 23' }])).full).toEqual([]);
});

test('a manufacturer’s letters with a whole serial come before a name that only starts with them', async () => {
  const among = [{ name: 'V 220010-03' }, { name: 'WEA 22001', manufacturer: 'Vestas' }];

  expect((await search('V 22001', among)).full).toEqual(['WEA 22001', 'V 220010-03']);
});

test('the same serial of another manufacturer is only similar', async () => {
  expect(await search('V 22001', [{ name: '22001', manufacturer: 'Enercon' }])).toEqual({
    full: [],
    similar: ['22001'],
  });
});

test('a turbine’s number is not found in a type', async () => {
  const among = [{ name: 'WKA 2', model: 'N133' }, { name: 'NX80001-13' }];

  expect((await search('Nordfeld WKA 13', among)).full).toEqual(['NX80001-13']);
});

test('a number before the last word matches only whole', async () => {
  expect((await search('7 Nordfeld', [{ name: 'WEA 70' }, WEA_07])).full).toEqual(['WEA 07']);
});

test('a filler alone finds only the turbines that have it', async () => {
  expect((await search('Windpark', [{ name: 'A', windFarm: null }, WEA_07])).full).toEqual([
    'WEA 07',
  ]);
});

test('"Sankt" alone does not find every "st"', async () => {
  const among = [PLANNED_VESTAS, { municipality: 'Sankt Wendel' }];

  expect((await search('Sankt', among)).full).toEqual(['WEA 07']);
});

test('coordinates find the turbines around them, nearest first', async () => {
  const among = [
    { name: 'Far', lat: 52.01, lon: 10.53 },
    { name: 'Near', lat: 52, lon: 10.53 },
    { name: 'Out of reach', lat: 53.91, lon: 9.12 },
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
