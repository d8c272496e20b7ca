/** Weather models and official warnings give their wind for this height. */
export const GROUND_WIND_HEIGHT_M = 10;
/** The wind is calculated for this height where the register has no hub height. */
export const ASSUMED_HUB_HEIGHT_M = 100;

const POWER_LAW_EXPONENT = 0.143;

/** Returns how many times stronger the wind is at this height than at 10 m. */
export function powerLawFactor(heightM: number): number {
  return (heightM / GROUND_WIND_HEIGHT_M) ** POWER_LAW_EXPONENT;
}
