import type { BoltEntry } from '../../types/boltEntry';
import type { Wrench } from '../../types/torque';
import { pumpSetting } from '../torque/pressure';

/** An entry knows its wrench only by name, which is unique among the saved wrenches. */
export function findWrench(wrenches: Wrench[], tool: string): Wrench | undefined {
  return wrenches.find(({ name }) => name === tool);
}

export function pressureFor(wrench: Wrench, torqueNm: number | null): BoltEntry['pressure'] {
  const setting = torqueNm === null ? null : pumpSetting(wrench, torqueNm, 'Nm');

  return setting && { value: setting.pressure, unit: wrench.pressureUnit };
}

/** A repeated joint has no result, and only a pressure that today's chart of its wrench gives. */
export function repeatJoint(earlier: BoltEntry, id: string, wrenches: Wrench[]): BoltEntry {
  const wrench = findWrench(wrenches, earlier.tool);

  return {
    ...earlier,
    id,
    checkedCount: null,
    movedBolts: [],
    pressure: wrench ? pressureFor(wrench, earlier.targetTorqueNm) : null,
    calibratedUntil: (wrench ?? earlier).calibratedUntil,
  };
}
