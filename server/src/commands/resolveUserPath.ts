import path from 'node:path';

/** Resolves a path from the user's folder, because npm runs a script in its package's folder. */
export function resolveUserPath(input: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', input);
}
