/** A calibration holds through its last day. A joint is judged on its job's day. Both days are ISO days. */
export function isCalibrationExpired(calibratedUntil: string | null, day: string): boolean {
  return calibratedUntil !== null && calibratedUntil < day;
}
