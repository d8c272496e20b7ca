import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

import type { TurbineFacts } from '../../server/src/db/turbines.ts';
import { SITE_IDS, STATES_BY_ID, STATUS_IDS } from '../../server/src/register/catalog.ts';
import { CATALOG_IDS_BY_BRAND } from '../../server/src/register/manufacturers.ts';

/**
 * A record maps element names to values. They go into the XML unescaped, and missing ones are left
 * out.
 */
export type RegisterRecord = Record<string, string | number | null | undefined>;

const CATALOG: RegisterRecord[] = [
  { Id: 1586, Wert: 'ENERCON GmbH', KatalogKategorieId: 74 },
  { Id: 2554, Wert: 'Sonstige', KatalogKategorieId: 74 },
  { Id: 9001, Wert: 'Kleinwind Muster GmbH', KatalogKategorieId: 74 },
];

/** Builds a zip in the layout of the register's export. */
export function registerZip(units: RegisterRecord[]): Promise<Buffer> {
  return zipOf(registerMembers(units));
}

export function registerMembers(units: RegisterRecord[]): Record<string, Buffer> {
  return {
    'EinheitenWind.xml': registerXml('EinheitenWind', 'EinheitWind', units),
    'Katalogwerte.xml': registerXml('Katalogwerte', 'Katalogwert', CATALOG),
  };
}

export function zipOf(members: Record<string, Buffer>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, bytes] of Object.entries(members)) {
    zip.addBuffer(bytes, name, { forceZip64Format: true });
  }
  zip.end();

  return buffer(zip.outputStream);
}

function registerXml(table: string, recordName: string, records: RegisterRecord[]): Buffer {
  const element = (name: string, content: string | number) => `<${name}>${content}</${name}>`;
  const fields = (record: RegisterRecord) =>
    Object.entries(record).map(([name, value]) => (value == null ? '' : element(name, value)));
  const body = records.map((record) => element(recordName, fields(record).join(''))).join('');

  return Buffer.from(
    `\ufeff<?xml version="1.0" encoding="utf-16"?>${element(table, body)}`,
    'utf16le',
  );
}

export function toUnit(turbine: TurbineFacts): RegisterRecord {
  const isPlanned = turbine.status === 'planned';
  const existingStatusId = turbine.temporarilyShutDown
    ? STATUS_IDS.temporarilyShutDown
    : STATUS_IDS.operating;

  return {
    EinheitMastrNummer: turbine.id,
    NameStromerzeugungseinheit: turbine.name,
    NameWindpark: turbine.windFarm,
    Hersteller: CATALOG_IDS_BY_BRAND[turbine.manufacturer ?? '']?.[0],
    Typenbezeichnung: turbine.model,
    EinheitBetriebsstatus: isPlanned ? STATUS_IDS.planned : existingStatusId,
    [isPlanned ? 'GeplantesInbetriebnahmedatum' : 'Inbetriebnahmedatum']: turbine.commissioningDate,
    Breitengrad: turbine.lat,
    Laengengrad: turbine.lon,
    WindAnLandOderAufSee: turbine.offshore ? SITE_IDS.atSea : SITE_IDS.onLand,
    Gemeinde: turbine.municipality,
    Landkreis: turbine.district,
    Postleitzahl: turbine.postcode,
    Bundesland: [...STATES_BY_ID].find(([, state]) => state === turbine.state)?.[0],
    Nabenhoehe: turbine.hubHeightM,
    Rotordurchmesser: turbine.rotorDiameterM,
    Nettonennleistung: turbine.ratedPowerKw,
  };
}
