import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { files } from './files';
import type { DatabaseFiles } from '../types/database';

/** On both platforms, expo-sqlite keeps its files in this folder of the documents. */
const FOLDER = 'SQLite';

const pathOf = (name: string) => `${FOLDER}/${name}`;

export const databaseFiles: DatabaseFiles = {
  open: (name) => openDatabaseAsync(name),
  remove: (name) => deleteDatabaseAsync(name),
  list: async () => (await files.list(FOLDER)).map((path) => path.replace(`${FOLDER}/`, '')),
  read: (name) => files.readBytes(files.uriOf(pathOf(name))),
  rename: (name, newName) => files.moveToDocuments(files.uriOf(pathOf(name)), pathOf(newName)),
};
