import type { Wrench } from '../../types/torque';

export const MAX_WRENCH_NAME_LENGTH = 60;

export function cleanWrenchName(typed: string): string {
  return typed.normalize().replace(/\s+/g, ' ').trim();
}

/** Two wrenches of one name could not be told apart, and each has its own chart. */
export function wrenchNameProblem(
  typed: string,
  others: Wrench[],
): 'missing' | 'tooLong' | 'taken' | null {
  const name = cleanWrenchName(typed);
  if (name === '') return 'missing';
  if (name.length > MAX_WRENCH_NAME_LENGTH) return 'tooLong';

  return isWrenchNameTaken(name, others) ? 'taken' : null;
}

export function isWrenchNameTaken(name: string, others: Wrench[]): boolean {
  return others.some((other) => other.name.toLowerCase() === name.toLowerCase());
}
