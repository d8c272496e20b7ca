import type { Pool } from 'pg';

import { locateExport } from '../../server/src/commands/locateExport.ts';
import { resolveUserPath } from '../../server/src/commands/resolveUserPath.ts';
import { migrate } from '../../server/src/db/migrate.ts';
import { openPool } from '../../server/src/db/pool.ts';
import { replacePlaces } from '../../server/src/db/replacePlaces.ts';
import { replaceTurbines } from '../../server/src/db/replaceTurbines.ts';
import { describeImport } from '../../server/src/importReport.ts';
import { importPlaces } from '../../server/src/places/importPlaces.ts';
import { overpassFile } from '../../server/src/places/overpassFile.ts';
import { importRegister } from '../../server/src/register/importRegister.ts';
import { samplePlaces } from '../samples/places.ts';
import { sampleTurbines } from '../samples/turbines.ts';

interface Contents {
  /** The register comes from a zip, a URL or "latest". */
  register?: string;
  /** The places come from this file, which holds an Overpass response. */
  places?: string;
  /** Each kind gets this many samples. The defaults are 40,000 turbines and 30,000 places. */
  sampleCount?: number;
}

/** Where no real data is given, the database gets samples. */
export async function fillDatabase(databaseUrl: string, contents: Contents): Promise<void> {
  const pool = openPool(databaseUrl);

  try {
    await migrate(pool);
    console.log(await loadTurbines(pool, contents));
    console.log(await loadPlaces(pool, contents));
  } finally {
    await pool.end();
  }
}

/** Changing between the samples and the real register replaces every turbine. */
async function loadTurbines(pool: Pool, { register, sampleCount }: Contents): Promise<string> {
  if (register === undefined) {
    const { total } = await replaceTurbines(pool, sampleTurbines(sampleCount), {
      allowShrink: true,
    });
    return `${total} sample turbines.`;
  }

  const source = await locateExport(register);
  return describeImport(await importRegister(pool, source, { allowShrink: true }));
}

async function loadPlaces(pool: Pool, { places, sampleCount }: Contents): Promise<string> {
  if (places === undefined) {
    const { total } = await replacePlaces(pool, samplePlaces(sampleCount), { allowShrink: true });
    return `${total} sample places.`;
  }

  const source = overpassFile(resolveUserPath(places));
  return describeImport(await importPlaces(pool, source, { allowShrink: true }));
}
