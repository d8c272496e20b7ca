import { createScratchDatabase } from './database.ts';
import { describeError } from '../server/src/describeError.ts';

/** Runs before the tests, so that a missing PostgreSQL is one line and not a failure in each. */
export default async function requirePostgres(): Promise<void> {
  try {
    const database = await createScratchDatabase();
    await database.drop();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
