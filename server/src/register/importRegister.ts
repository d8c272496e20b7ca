import type { Pool } from 'pg';

import { countOne, type Counts, type ImportOptions, type ImportReport } from '../importReport.ts';
import { readManufacturers } from './manufacturers.ts';
import { openExport } from './openExport.ts';
import type { XmlRecord } from './parseRecords.ts';
import { requireElements } from './requireElements.ts';
import { toTurbine } from './toTurbine.ts';
import { readUnit, UNIT_ELEMENTS, type Unit } from './unit.ts';
import { replaceTurbines } from '../db/replaceTurbines.ts';
import type { TurbineFacts } from '../db/turbines.ts';

type Faults = Record<'skipped' | 'unreadable', Counts>;

/** Replaces the directory with the export at a path or an address, in one transaction. */
export async function importRegister(
  pool: Pool,
  source: string,
  { allowShrink, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const faults: Faults = { skipped: {}, unreadable: {} };

  // Nothing is read until replaceTurbines has its lock, so two imports never download at once.
  const turbines = readExport(source, faults, onProgress);
  const { duplicates, ...changes } = await replaceTurbines(pool, turbines, { allowShrink });
  if (duplicates > 0) faults.skipped['listed twice'] = duplicates;

  return { of: 'turbines', ...changes, ...faults };
}

async function* readExport(
  source: string,
  faults: Faults,
  onProgress: ImportOptions['onProgress'],
): AsyncGenerator<TurbineFacts> {
  const registerExport = await openExport(source);

  try {
    const manufacturers = await readManufacturers(registerExport);
    const records = registerExport.readTable('EinheitenWind', 'EinheitWind', onProgress);

    yield* toTurbines(toUnits(records, faults.unreadable), manufacturers, faults.skipped);
  } finally {
    registerExport.close();
  }
}

async function* toUnits(
  records: AsyncIterable<XmlRecord>,
  unreadableCounts: Counts,
): AsyncGenerator<Unit> {
  const seen = new Set<keyof Unit>();
  let unitCount = 0;

  for await (const record of records) {
    const { unit, unreadable } = readUnit(record);
    for (const element of unreadable) countOne(unreadableCounts, element);
    for (const element of UNIT_ELEMENTS) if (unit[element] !== undefined) seen.add(element);

    unitCount++;
    yield unit;
  }

  requireElements(seen, unitCount);
}

async function* toTurbines(
  units: AsyncIterable<Unit>,
  manufacturers: Map<string, string>,
  skipCounts: Counts,
): AsyncGenerator<TurbineFacts> {
  let isEmpty = true;

  for await (const unit of units) {
    const result = toTurbine(unit, manufacturers);
    if ('skipped' in result) {
      countOne(skipCounts, result.skipped);
      continue;
    }

    isEmpty = false;
    yield result;
  }

  if (isEmpty) throw new Error('The export holds no turbines.');
}
