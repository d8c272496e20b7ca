import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { render } from '@testing-library/react-native';

import { TestPhone } from './TestPhone';
import { TestServer } from './TestServer';
import { settle } from './user';
import { storeWork } from './work';
import { nodeDatabaseFiles } from '../../../dev/stand-ins/nodeDatabaseFiles';
import { Launcher } from '../../src/Launcher';
import { openDatabases } from '../../src/storage/openDatabases';
import type { DatabaseFiles, SqlConnection } from '../../src/types/database';
import type { Databases } from '../../src/types/services';
import { syncWith } from '../fixtures/directory';
import { aTurbine } from '../fixtures/turbine';

const PAGE_BYTES = 4096;

const folders: string[] = [];

export const DAMAGES = {
  'an overwritten header': (bytes: Buffer): Buffer => bytes.fill(0xff, 0, 100),
  'a garbled schema': (bytes: Buffer): Buffer => bytes.fill(0xff, 100, PAGE_BYTES),
  'its end cut off': (bytes: Buffer): Buffer => bytes.subarray(0, PAGE_BYTES),
};

/** This phone keeps its databases in real files, and the app opens them itself. */
export class DiskPhone extends TestPhone {
  readonly databaseFiles: DatabaseFiles;

  constructor(
    private readonly folder: string,
    databases: Databases,
  ) {
    super(new TestServer([aTurbine()]), databases);
    this.databaseFiles = nodeDatabaseFiles(folder);
  }

  get fileNames(): string[] {
    return readdirSync(this.folder);
  }

  override async openApp(): Promise<void> {
    await render(<Launcher services={{ ...this.services(), databaseFiles: this.databaseFiles }} />);
    await settle();
  }

  read(name: string): Buffer {
    return readFileSync(path.join(this.folder, name));
  }

  damage(name: string, change = DAMAGES['an overwritten header']): void {
    writeFileSync(path.join(this.folder, name), change(this.read(name)));
  }

  /** Damages one table. The file still opens, and only a query on that table fails. */
  async damageTable(name: string, table: string): Promise<void> {
    const connection = await this.databaseFiles.open(name);
    const pages = await connection.getAllAsync<{ rootpage: number }>(
      'SELECT rootpage FROM sqlite_schema WHERE tbl_name = ? AND rootpage > 0',
      [table],
    );
    await connection.closeAsync();

    for (const { rootpage } of pages) {
      const end = rootpage * PAGE_BYTES;
      this.damage(name, (bytes) => bytes.fill(0xff, end - PAGE_BYTES, end));
    }
  }

  async runSql(name: string, sql: string): Promise<void> {
    const connection = await this.databaseFiles.open(name);
    await connection.execAsync(sql);
    await connection.closeAsync();
  }

  /** From now on, SQLite reports a full disk when this file has to grow. */
  stopGrowthOf(fileName: string): void {
    const files = nodeDatabaseFiles(this.folder);

    this.databaseFiles.open = async (name) => {
      const connection = await files.open(name);
      if (name === fileName) await connection.execAsync('PRAGMA max_page_count = 1');

      return connection;
    };
  }
}

/** Returns a subscriber's phone with the directory and one job with a photo. The app is closed. */
export async function aDiskPhone(): Promise<DiskPhone> {
  const folder = mkdtempSync(path.join(tmpdir(), 'turmlog-phone-'));
  folders.push(folder);
  const files = nodeDatabaseFiles(folder);
  const connections: SqlConnection[] = [];

  async function open(name: string): Promise<SqlConnection> {
    const connection = await files.open(name);
    connections.push(connection);

    return connection;
  }

  const phone = new DiskPhone(folder, await openDatabases({ ...files, open }));
  phone.billing.setStatus('active');
  await syncWith(phone.server, phone.databases.directoryDb);
  await storeWork(phone, { photos: [{}] });
  for (const connection of connections) await connection.closeAsync();

  return phone;
}

export function removeDiskPhones(): void {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true });
}
