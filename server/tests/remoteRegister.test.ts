import { randomBytes } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { aUnit } from './fixtures/turbine.ts';
import { localServer } from './localServer.ts';
import { openTestPool } from './testServer.ts';
import { registerMembers, zipOf } from '../../dev/samples/registerZip.ts';
import { startScheduledImports } from '../src/jobs/scheduledImports.ts';
import { findLatestExport } from '../src/register/findLatestExport.ts';
import { importRegister } from '../src/register/importRegister.ts';

const EXPORT_PATH = '/Gesamtdatenexport_20270102_26.2.zip';
const PAGE = `<a href="/Stichtag/Gesamtdatenexport_20261001_26.1.zip">Archiv</a> <a href="${EXPORT_PATH}">Download</a>`;
const ZIP = await zipOf({
  'EinheitenSolar_1.xml': randomBytes(3_000_000),
  ...registerMembers([aUnit()]),
});

async function registerSite({ dropsRequest = 0 } = {}) {
  const traffic = { requests: 0, bytes: 0 };
  const { url } = await localServer((request, response) => {
    if (++traffic.requests === dropsRequest) return response.destroy();
    if (request.url !== EXPORT_PATH) return response.end(PAGE);

    const [start = 0, end = 0] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
    traffic.bytes += end + 1 - start;
    response.writeHead(206, { 'content-range': `bytes ${start}-${end}/${ZIP.length}` });
    return response.end(ZIP.subarray(start, end + 1));
  });

  return { url, traffic };
}

test('the current export is read from the download page', async () => {
  const { url } = await registerSite();

  expect(await findLatestExport(url)).toBe(url + EXPORT_PATH);
});

test('a remote import downloads only the members that it needs', async () => {
  const { url, traffic } = await registerSite();

  await importRegister(await openTestPool(), url + EXPORT_PATH);

  expect(traffic.bytes).toBeLessThan(ZIP.length / 10);
});

test('a remote import outlasts a dropped connection', async () => {
  const { url } = await registerSite({ dropsRequest: 2 });

  expect(await importRegister(await openTestPool(), url + EXPORT_PATH)).toMatchObject({ total: 1 });
});

test('a server without range requests is refused before its export has arrived', async () => {
  const { url } = await localServer((_request, response) => response.write(ZIP));

  await expect(importRegister(await openTestPool(), url)).rejects.toThrow('byte ranges');
});

test('a server with an empty database imports the register at once', async () => {
  const { url } = await registerSite();
  const { promise: logged, resolve } = Promise.withResolvers<string>();
  const log = { info: resolve, error: resolve };

  const imports = await startScheduledImports({
    pool: await openTestPool(),
    registerPageUrl: url,
    log,
  });
  onTestFinished(imports.stop);

  expect(await logged).toContain('1 added');
});
