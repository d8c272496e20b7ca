import type { Icing } from '@turmlog/contract';
import { millisecondsInHour } from 'date-fns/constants';

import type { HourReading, Reading } from './forecast.ts';

const COOLING_C_PER_M = 0.0065;
const NEAR_FREEZING_C = 3;
const MIN_MOIST_HUMIDITY_PERCENT = 90;
const FOG_VISIBILITY_LIMIT_M = 1000;
/** These WMO codes mean rime fog, freezing drizzle and freezing rain. */
const FREEZING_CODES = [48, 56, 57, 66, 67];
/** Ice stays a hazard after the frost, because it falls from the blades as it thaws. */
const THAW_MILLIS = 48 * millisecondsInHour;

type IcingAt = (reading: Reading, timeMillis: number) => Icing;

/** Estimates the icing at one hub, taking the earlier hours into account. */
export function createIcingEstimator(hours: HourReading[], hubHeightM: number): IcingAt {
  const icyHours = hours.filter((hour) => freshIcing(hour, hubHeightM) === 'likely');

  return (reading, timeMillis) => {
    const icing = freshIcing(reading, hubHeightM);
    if (icing === 'likely') return icing;

    const lastIcy = icyHours.findLast((hour) => hour.startsAt <= timeMillis);

    return lastIcy && timeMillis - lastIcy.startsAt <= THAW_MILLIS ? 'possible' : icing;
  };
}

function freshIcing(reading: Reading, hubHeightM: number): Icing {
  if (FREEZING_CODES.some((code) => reading.weatherCodes.includes(code))) return 'likely';
  if (reading.tempC === null) return 'unknown';

  const hubTempC = reading.tempC - COOLING_C_PER_M * hubHeightM;
  if (hubTempC > NEAR_FREEZING_C) return 'unlikely';
  if (isMoist(reading)) return hubTempC <= 0 ? 'likely' : 'possible';

  return reading.humidityPercent === null ? 'unknown' : 'unlikely';
}

function isMoist({ humidityPercent, precipMm, visibilityM }: Reading): boolean {
  return (
    (humidityPercent !== null && humidityPercent >= MIN_MOIST_HUMIDITY_PERCENT) ||
    (precipMm !== null && precipMm > 0) ||
    (visibilityM !== null && visibilityM < FOG_VISIBILITY_LIMIT_M)
  );
}
