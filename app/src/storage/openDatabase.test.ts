import { openDatabase } from './openDatabase';
import { openNodeSqlite } from '../../../dev/stand-ins/nodeSqlite';
import type { Database } from '../types/database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT PRIMARY KEY)';

function addNote(db: Database, text: string): Promise<unknown> {
  return db.transaction((transaction) =>
    transaction.runAsync('INSERT INTO notes (text) VALUES (?)', [text]),
  );
}

function addNoteAndFail(db: Database): Promise<never> {
  return db.transaction(async (transaction) => {
    await transaction.execAsync(`INSERT INTO notes VALUES ('half made')`);
    throw new Error('Disk full');
  });
}

test('a newer app runs only the migrations that the file has not had', async () => {
  const driver = openNodeSqlite();
  await addNote(await openDatabase(driver, [CREATE_NOTES]), 'kept');

  const db = await openDatabase(driver, [CREATE_NOTES, 'ALTER TABLE notes ADD author TEXT']);

  expect(await db.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept', author: null }]);
});

test('a write that fails reports its own cause', async () => {
  const db = await openDatabase(openNodeSqlite(), [CREATE_NOTES]);

  await expect(addNoteAndFail(db)).rejects.toThrow('Disk full');
});

test('a write that fails takes back its own rows and no others', async () => {
  const db = await openDatabase(openNodeSqlite(), [CREATE_NOTES]);

  await Promise.allSettled([addNoteAndFail(db), addNote(db, 'kept')]);

  expect(await db.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
});

test('foreign keys are enforced', async () => {
  const db = await openDatabase(openNodeSqlite(), [
    CREATE_NOTES,
    'CREATE TABLE tags (note TEXT REFERENCES notes)',
  ]);

  const orphan = db.transaction((transaction) =>
    transaction.execAsync(`INSERT INTO tags VALUES ('gone')`),
  );

  await expect(orphan).rejects.toThrow('FOREIGN KEY');
});
