import { deleteDatabaseAsync } from 'expo-sqlite';

import { openSwitchedSqlite } from './switchedSqlite';
import { readSwitch, switches } from './switches';
import type { DatabaseFiles } from '../../app/src/types/database';

/** A browser hides SQLite's files, so the switch only pretends damage, and the real work stays as it is. */
export function switchedDatabaseFiles(): DatabaseFiles {
  const names = ['work.db'];
  const clearDamage = () => switches.setState({ damaged: 'nothing' });

  return {
    open: (name) =>
      readSwitch('damaged') === name
        ? Promise.reject(new Error('file is not a database'))
        : openSwitchedSqlite(name),
    remove: (name) => deleteDatabaseAsync(name).then(clearDamage),
    list: () => Promise.resolve(names),
    read: () => Promise.resolve(new Uint8Array()),
    rename: (_name, newName) =>
      Promise.try(() => {
        names.push(newName);
        clearDamage();
      }),
  };
}
