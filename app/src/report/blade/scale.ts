import type { JobFinding } from '../../types/finding';
import type { Job } from '../../types/job';

const TICK_STEPS_M = [1, 2, 5, 10, 20, 50, 100];
const MAX_TICKS = 10;
const MAX_TICK_FRACTION = 0.94;

export function rotorRadiusM({ rotorDiameterM }: Job['turbine']): number | null {
  return rotorDiameterM ? rotorDiameterM / 2 : null;
}

/** Returns the next full 10 m past the outermost finding, for a rotor whose size is not known. */
export function assumedTipRadiusM(findings: JobFinding[]): number {
  const outermostM = Math.max(0, ...findings.map(({ details }) => details.radiusM ?? 0));

  return (Math.floor(outermostM / 10) + 1) * 10;
}

/** Returns round radii from the hub on. They stop short of the tip, which has a label of its own. */
export function ticksM(tipRadiusM: number): number[] {
  const stepM = TICK_STEPS_M.find((step) => tipRadiusM / step <= MAX_TICKS) ?? tipRadiusM;

  return Array.from({ length: MAX_TICKS }, (_, index) => index * stepM).filter(
    (radiusM) => radiusM < MAX_TICK_FRACTION * tipRadiusM,
  );
}
