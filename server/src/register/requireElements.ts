import { UNIT_ELEMENTS, type Unit } from './unit.ts';

/** Any unit may lack an element. Among this many, one has it unless the format has changed. */
const USUALLY_WITHIN_UNITS = 20;
const EXPECTED_WITHIN_UNITS: Partial<Record<keyof Unit, number>> = {
  EinheitMastrNummer: 1,
  EinheitBetriebsstatus: 1,
  Breitengrad: 1,
  Laengengrad: 1,
  WindAnLandOderAufSee: 1,
  GeplantesInbetriebnahmedatum: 1000,
};

/** The register renames elements now and then, which would silently empty one of our columns. */
export function requireElements(seen: Set<keyof Unit>, unitCount: number): void {
  const missing = UNIT_ELEMENTS.filter(
    (element) =>
      !seen.has(element) && unitCount >= (EXPECTED_WITHIN_UNITS[element] ?? USUALLY_WITHIN_UNITS),
  );

  if (missing.length > 0) {
    throw new Error(
      `No wind unit has a readable ${missing.join(' or ')}. The export's format may have changed.`,
    );
  }
}
