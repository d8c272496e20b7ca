import { tap } from './user';

/** Goes from Job to the form of a new finding. */
export async function startFinding(): Promise<void> {
  await tap(/^Findings/);
  await tap('New finding');
}
