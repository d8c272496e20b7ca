import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { memoryPreferences } from './memoryPreferences';
import { TestCamera } from './TestCamera';
import { TestDayPicker, TestDialogs } from './TestDialogs';
import { TestLocation } from './TestLocation';
import { TestMap } from './TestMap';
import { TestPrinter } from './TestPrinter';
import { TestServer } from './TestServer';
import { TestSharing } from './TestSharing';
import { settle } from './user';
import { FakeBilling } from '../../../dev/FakeBilling';
import { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import { memoryDatabaseFiles } from '../../../dev/stand-ins/nodeDatabaseFiles';
import { nodeSha256 } from '../../../dev/stand-ins/nodeSha256';
import { samplePublisher } from '../../../dev/stand-ins/samplePublisher';
import { App } from '../../src/App';
import { createLogger } from '../../src/services/logger';
import type { ImageSize } from '../../src/types/camera';
import type { Databases, Services } from '../../src/types/services';
import { openEmptyDatabases, syncWith } from '../fixtures/directory';
import { aTurbine } from '../fixtures/turbine';

/**
 * A test phone holds everything that outlives a restart: the storage, the services and the server.
 */
export class TestPhone {
  language = 'en';
  MapView = TestMap;

  connectionListener: (isOnline: boolean) => void = () => undefined;
  readonly location = new TestLocation();
  readonly billing = new FakeBilling();
  readonly preferences = memoryPreferences();
  readonly files = new MemoryFiles();
  readonly camera = new TestCamera(this.files);
  readonly printer = new TestPrinter(this.files);
  readonly sharing = new TestSharing();
  readonly dialogs = new TestDialogs();
  readonly resizeImage = jest.fn<Promise<string>, [string, ImageSize]>((uri) =>
    Promise.try(() => this.files.writeTemporary(this.files.read(uri))),
  );
  readonly links = {
    openDirections: jest.fn(() => Promise.resolve()),
    dial: jest.fn(() => Promise.resolve()),
    openWebPage: jest.fn(() => Promise.resolve()),
    openSystemSettings: jest.fn(() => Promise.resolve()),
  };

  constructor(
    readonly server: TestServer,
    readonly databases: Databases,
  ) {}

  async openApp(): Promise<void> {
    await render(<App services={this.services()} />);
    await settle();
  }

  async restartApp(): Promise<void> {
    await screen.unmount();
    // A killed app never runs its pending timers. Clearing them also resets the fake clock, so the
    // time is set again.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    await this.openApp();
  }

  async setSignal(signal: 'good' | 'none'): Promise<void> {
    this.server.signal = signal;
    this.connectionListener(signal === 'good');
    await settle();
  }

  protected services(): Services {
    return {
      ...this.databases,
      databaseFiles: memoryDatabaseFiles,
      api: this.server,
      billing: this.billing,
      publisher: samplePublisher,
      preferences: this.preferences,
      location: this.location,
      links: this.links,
      logger: createLogger(this.files, () => new Date()),
      files: this.files,
      camera: this.camera,
      resizeImage: this.resizeImage,
      printer: this.printer,
      sharing: this.sharing,
      dialogs: this.dialogs,
      MapView: this.MapView,
      DayPicker: TestDayPicker,
      watchConnection: (listener) => {
        this.connectionListener = listener;
        return () => undefined;
      },
      phoneLanguages: () => [this.language],
      keepAwakeDuring: (work) => work(),
      now: () => new Date(),
      sha256: nodeSha256,
      newId: randomUUID,
    };
  }
}

export async function aNewPhone(turbines: Turbine[] = [aTurbine()]): Promise<TestPhone> {
  return new TestPhone(new TestServer(turbines), await openEmptyDatabases());
}

/** Returns a phone that has already downloaded the directory. */
export async function aPhone(turbines?: Turbine[]): Promise<TestPhone> {
  const phone = await aNewPhone(turbines);
  await syncWith(phone.server, phone.databases.directoryDb);
  phone.server.requests.length = 0;

  return phone;
}

export async function openApp(turbines?: Turbine[]): Promise<TestPhone> {
  const phone = await aPhone(turbines);
  await phone.openApp();

  return phone;
}
