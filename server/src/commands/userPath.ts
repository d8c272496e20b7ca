import path from 'node:path';

/** A path as the user meant it. npm runs a script in its package's folder, not in theirs. */
export function userPath(typed: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', typed);
}
