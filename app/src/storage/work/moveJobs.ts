import type { Database, SqlDriver } from '../../types/database';

export interface JobMove {
  jobId: string;
  from: string;
  to: string;
}

/** Moves all of the jobs or none. A job that is already on that day is left out of the result. */
export function moveJobs(
  db: Database,
  jobIds: string[],
  date: string,
  now: Date,
): Promise<JobMove[]> {
  return db.transaction(async (transaction) => {
    const jobs = await transaction.getAllAsync<{ id: string; date: string }>(
      'SELECT id, date FROM jobs WHERE id IN (SELECT value FROM json_each(?)) AND date != ?',
      [JSON.stringify(jobIds), date],
    );
    const moves = jobs.map((job) => ({ jobId: job.id, from: job.date, to: date }));
    await writeMoves(transaction, moves, now);

    return moves;
  });
}

/** Puts each job back on its own day, unless its date has been changed again since. */
export function undoMoves(db: Database, moves: JobMove[], now: Date): Promise<void> {
  const reversed = moves.map(({ jobId, from, to }) => ({ jobId, from: to, to: from }));

  return db.transaction((transaction) => writeMoves(transaction, reversed, now));
}

async function writeMoves(transaction: SqlDriver, moves: JobMove[], now: Date): Promise<void> {
  for (const { jobId, from, to } of moves) {
    await transaction.runAsync(
      'UPDATE jobs SET date = ?, updatedAt = ? WHERE id = ? AND date = ?',
      [to, now.toISOString(), jobId, from],
    );
  }
}
