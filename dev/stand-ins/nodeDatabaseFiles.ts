import { readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { openNodeSqlite } from './nodeSqlite';
import type { DatabaseFiles } from '../../app/src/types/database';

/** Keeps real SQLite files in a folder. Like expo-sqlite, it refuses to delete an open database. */
export function nodeDatabaseFiles(folder: string): DatabaseFiles {
  const openNames = new Set<string>();
  const pathOf = (name: string) => path.join(folder, name);

  return {
    open: (name) =>
      Promise.try(() => {
        const connection = openNodeSqlite(name === ':memory:' ? name : pathOf(name));
        openNames.add(name);

        return {
          ...connection,
          closeAsync: () => connection.closeAsync().then(() => void openNames.delete(name)),
        };
      }),
    remove: (name) =>
      Promise.try(() => {
        if (openNames.has(name)) throw new Error(`The database ${name} is open.`);
        for (const ending of ['', '-wal', '-shm']) rmSync(pathOf(name + ending), { force: true });
      }),
    list: () => Promise.try(() => readdirSync(folder)),
    read: (name) => Promise.try(() => readFileSync(pathOf(name))),
    rename: (name, newName) => Promise.try(() => renameSync(pathOf(name), pathOf(newName))),
  };
}

/** Opens each database empty and in memory, so there are no files. */
export const memoryDatabaseFiles: DatabaseFiles = {
  open: () => Promise.resolve(openNodeSqlite()),
  remove: () => Promise.resolve(),
  list: () => Promise.resolve([]),
  read: (name) => Promise.reject(new Error(`There is no file ${name}.`)),
  rename: (name) => Promise.reject(new Error(`There is no file ${name}.`)),
};
