import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { readDatabaseUrl } from '../server/src/config.ts';
import { openPool } from '../server/src/db/pool.ts';
import { describeError } from '../server/src/describeError.ts';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/turmlog';
const UNKNOWN_DATABASE = '3D000';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL ? readDatabaseUrl(process.env) : DEFAULT_DATABASE_URL;
}

/** Creates the database that the address names, unless it is there. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE;
    if (!isMissing) throw withAdvice(url, error);

    await runOnServer(url, `CREATE DATABASE ${quotedName(url)}`);
  }
}

/** Creates an empty database with a unique name, on the server that DATABASE_URL names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = withDatabase(devDatabaseUrl(), `turmlog_scratch_${randomUUID().slice(0, 8)}`);
  await runOnServer(url, `CREATE DATABASE ${quotedName(url)}`);

  return {
    url,
    drop: () => runOnServer(url, `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`),
  };
}

async function runOnServer(url: string, statement: string): Promise<void> {
  try {
    await run(withDatabase(url, 'postgres'), statement);
  } catch (error) {
    throw withAdvice(url, error);
  }
}

async function run(url: string, statement: string): Promise<void> {
  const pool = openPool(url);

  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

function withAdvice(url: string, cause: unknown): Error {
  return new Error(
    `Cannot use PostgreSQL at ${new URL(url).host} (${describeError(cause)}). ` +
      'Start it, or set DATABASE_URL=postgres://user:password@host:5432/turmlog',
  );
}

function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = name;

  return address.href;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}
