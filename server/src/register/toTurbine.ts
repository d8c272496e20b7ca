import { SITE_IDS, STATUS_IDS } from './catalog.ts';
import type { Unit } from './unit.ts';
import type { TurbineFacts } from '../db/turbines.ts';

const LARGE_TURBINE_KW = 100;
const MIN_LARGE_TURBINE_HUB_M = 20;

type SkipReason =
  | 'without a register number'
  | 'without a known status'
  | 'permanently shut down'
  | 'without a position';

/** Converts a unit to a turbine of the directory, or returns the reason for skipping it. */
export function toTurbine(
  unit: Unit,
  manufacturers: Map<string, string>,
): TurbineFacts | { skipped: SkipReason } {
  const { EinheitMastrNummer: id, EinheitBetriebsstatus: status } = unit;
  if (!id) return { skipped: 'without a register number' };
  if (!status) return { skipped: 'without a known status' };
  if (status === STATUS_IDS.permanentlyShutDown) return { skipped: 'permanently shut down' };
  // Germany is far from the equator and the prime meridian, so a 0 means a missing position.
  if (!unit.Breitengrad || !unit.Laengengrad) return { skipped: 'without a position' };

  const isPlanned = status === STATUS_IDS.planned;
  const date = isPlanned ? unit.GeplantesInbetriebnahmedatum : unit.Inbetriebnahmedatum;

  return {
    id,
    name: unit.NameStromerzeugungseinheit ?? id,
    windFarm: unit.NameWindpark ?? null,
    manufacturer: manufacturers.get(unit.Hersteller ?? '') ?? null,
    model: unit.Typenbezeichnung ?? null,
    status: isPlanned ? 'planned' : 'existing',
    temporarilyShutDown: status === STATUS_IDS.temporarilyShutDown,
    commissioningDate: date ?? null,
    lat: unit.Breitengrad,
    lon: unit.Laengengrad,
    offshore: unit.WindAnLandOderAufSee === SITE_IDS.atSea || unit.Bundesland === 'AWZ',
    municipality: unit.Gemeinde ?? null,
    district: unit.Landkreis ?? null,
    postcode: unit.Postleitzahl ?? null,
    state: unit.Bundesland ?? null,
    hubHeightM: plausibleHubHeight(unit),
    rotorDiameterM: unit.Rotordurchmesser ?? null,
    ratedPowerKw: unit.Nettonennleistung ?? null,
  };
}

/** A hub that is too low for its turbine is a typing error, and would understate the wind. */
function plausibleHubHeight({ Nabenhoehe: hubM, Nettonennleistung: powerKw }: Unit): number | null {
  if (hubM === undefined) return null;

  const isSmallTurbine = powerKw !== undefined && powerKw < LARGE_TURBINE_KW;
  return isSmallTurbine || hubM >= MIN_LARGE_TURBINE_HUB_M ? hubM : null;
}
