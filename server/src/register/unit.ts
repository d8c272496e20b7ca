import { z } from 'zod';

import { SITE_IDS, STATES_BY_ID, STATUS_IDS } from './catalog.ts';
import { cleanText } from './cleanText.ts';
import type { XmlRecord } from './parseRecords.ts';

const text = z.string().max(250).transform(cleanText);
const day = z.iso.date().regex(/^(19|20)/);

function decimal(range: z.ZodNumber) {
  return z.string().regex(z.regexes.number).transform(Number).pipe(range);
}

/** The import reads these elements. The ranges leave room for turbines twice as large as today's. */
const unitSchema = z
  .object({
    EinheitMastrNummer: z.string().regex(/^[A-Z\d]{1,30}$/),
    EinheitBetriebsstatus: z.enum(STATUS_IDS),
    NameStromerzeugungseinheit: text,
    NameWindpark: text,
    Hersteller: z.string().regex(z.regexes.integer),
    Typenbezeichnung: text,
    Inbetriebnahmedatum: day,
    GeplantesInbetriebnahmedatum: day,
    Breitengrad: decimal(z.number().gt(-85).lt(85)),
    Laengengrad: decimal(z.number().gt(-180).lt(180)),
    WindAnLandOderAufSee: z.enum(SITE_IDS),
    Gemeinde: text,
    Landkreis: text,
    Postleitzahl: text,
    Bundesland: z.enum([...STATES_BY_ID.keys()]).transform((id) => STATES_BY_ID.get(id)),
    Nabenhoehe: decimal(z.number().positive().max(600)),
    Rotordurchmesser: decimal(z.number().positive().max(600)),
    Nettonennleistung: decimal(z.number().positive().max(50_000)),
  })
  .partial();

/** A unit is the register's record of a turbine. Unknown values are left out. */
export type Unit = z.infer<typeof unitSchema>;

export const UNIT_ELEMENTS = unitSchema.keyof().options;

/** Leaves out a bad value and names its element, so that the rest of the unit is still imported. */
export function readUnit(record: XmlRecord): { unit: Unit; unreadable: string[] } {
  const result = unitSchema.safeParse(pick(record, UNIT_ELEMENTS));
  if (result.success) return { unit: result.data, unreadable: [] };

  const unreadable = Object.keys(z.flattenError(result.error).fieldErrors);
  const readable = UNIT_ELEMENTS.filter((element) => !unreadable.includes(element));

  return { unit: unitSchema.parse(pick(record, readable)), unreadable };
}

function pick(record: XmlRecord, elements: string[]) {
  return Object.fromEntries(elements.map((element) => [element, record.get(element)]));
}
