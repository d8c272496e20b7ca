import { expect, test } from 'vitest';

import { aTurbine, aUnit } from './fixtures/turbine.ts';
import { tempFile } from './tempFile.ts';
import { openTestPool } from './testServer.ts';
import {
  registerMembers,
  registerZip,
  toUnit,
  zipOf,
  type RegisterRecord,
} from '../../dev/samples/registerZip.ts';
import { sampleTurbines } from '../../dev/samples/turbines.ts';
import { findLatestDataset } from '../src/db/datasets.ts';
import { findTurbine, type TurbineFacts } from '../src/db/turbines.ts';
import { importRegister } from '../src/register/importRegister.ts';

const THIRTY = sampleTurbines(30).map(toUnit);

async function importUnits(units: RegisterRecord[]) {
  const pool = await openTestPool();
  const report = await importRegister(pool, await tempFile(await registerZip(units)));

  return { pool, report, turbine: await findTurbine(pool, aTurbine().id) };
}

test('a unit becomes a turbine with all its facts', async () => {
  expect((await importUnits([aUnit()])).turbine).toMatchObject(aTurbine());
});

test.each<[string, RegisterRecord, Partial<TurbineFacts>]>([
  [
    'a planned unit has its planned date',
    { EinheitBetriebsstatus: 31, GeplantesInbetriebnahmedatum: '2028-03-01' },
    { status: 'planned', commissioningDate: '2028-03-01' },
  ],
  ['a pause is marked', { EinheitBetriebsstatus: 37 }, { temporarilyShutDown: true }],
  [
    'the number stands in for a name',
    { NameStromerzeugungseinheit: null },
    { name: aTurbine().id },
  ],
  ['a legal name becomes its brand', { Hersteller: 1001682 }, { manufacturer: 'Nordex' }],
  [
    'an unknown manufacturer keeps its name',
    { Hersteller: 9001 },
    { manufacturer: 'Kleinwind Muster GmbH' },
  ],
  ['"Sonstige" is no manufacturer', { Hersteller: 2554 }, { manufacturer: null }],
  ['a hub under 20 m is unknown', { Nabenhoehe: 1.49 }, { hubHeightM: null }],
  ['a small turbine keeps its low hub', { Nabenhoehe: 9, Nettonennleistung: 5 }, { hubHeightM: 9 }],
  [
    'an impossible date is unknown',
    { Inbetriebnahmedatum: '2019-02-30' },
    { commissioningDate: null },
  ],
  ['text is tidied', { NameWindpark: ' Wind ＆\n Sonne&#x1F;KG' }, { windFarm: 'Wind & Sonne KG' }],
  ['a unit at sea is offshore', { WindAnLandOderAufSee: 889 }, { offshore: true }],
])('%s', async (_rule, unit, facts) => {
  const { turbine } = await importUnits([aUnit(unit)]);

  expect(turbine).toMatchObject(facts);
});

test.each<[string, RegisterRecord]>([
  ['permanently shut down', { EinheitMastrNummer: 'SEE2', EinheitBetriebsstatus: 38 }],
  ['without a position', { EinheitMastrNummer: 'SEE2', Breitengrad: null }],
  ['listed twice', {}],
])('a unit that is %s is skipped and counted', async (reason, unit) => {
  const { report } = await importUnits([aUnit(), aUnit(unit)]);

  expect(report).toMatchObject({ total: 1, skipped: { [reason]: 1 } });
});

test('a second import counts what was added, changed and removed', async () => {
  const { pool } = await importUnits([aUnit(), ...THIRTY]);
  const next = [
    aUnit({ Nabenhoehe: 99 }),
    aUnit({ EinheitMastrNummer: 'SEE2' }),
    ...THIRTY.slice(2),
  ];

  const report = await importRegister(pool, await tempFile(await registerZip(next)));

  expect(report).toMatchObject({ added: 1, changed: 1, removed: 2 });
});

const members = registerMembers([aUnit(), ...THIRTY]);
const BAD_FILES: [string, Buffer, string][] = [
  ['an empty file', Buffer.alloc(0), 'Cannot open'],
  ['a cut-off zip', (await zipOf(members)).subarray(0, 1500), 'Cannot open'],
  ['a foreign zip', await zipOf({ 'notes.txt': Buffer.from('hello') }), 'not an export'],
  [
    'a cut-off table',
    await zipOf({
      ...members,
      'EinheitenWind.xml': Buffer.from('\ufeff<EinheitenWind>', 'utf16le'),
    }),
    'Cannot read EinheitenWind.xml',
  ],
  ['an export without units', await registerZip([]), 'no turbines'],
  [
    'a renamed element',
    await registerZip(THIRTY.map((unit) => ({ ...unit, WindAnLandOderAufSee: null, Lage: 888 }))),
    'WindAnLandOderAufSee',
  ],
  ['an export that lost a fifth', await registerZip(THIRTY.slice(6)), '--allow-shrink'],
];

test.each(BAD_FILES)('%s is refused with its cause', async (_name, bytes, cause) => {
  const { pool } = await importUnits(THIRTY);

  await expect(importRegister(pool, await tempFile(bytes))).rejects.toThrow(cause);
});

test.each(BAD_FILES)('%s changes nothing', async (_name, bytes) => {
  const { pool } = await importUnits(THIRTY);

  await importRegister(pool, await tempFile(bytes)).catch(() => undefined);

  expect(await findLatestDataset(pool)).toMatchObject({ revision: 1, turbineCount: 30 });
});
