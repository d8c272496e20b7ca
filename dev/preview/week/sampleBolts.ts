import { WRENCH } from './sampleCrew';
import type { WeekTools } from './types';
import { berlinDay, dayAfter } from '../../../app/src/rules/berlin';
import { pressureFor } from '../../../app/src/rules/bolts/tool';
import { addSheetEntries } from '../../../app/src/storage/work/serviceSheets';
import type { BoltEntry } from '../../../app/src/types/boltEntry';
import type { Wrench } from '../../../app/src/types/torque';

const CALIBRATION_DAYS_LEFT = 173;

export type SampleJoint = Omit<BoltEntry, 'id' | 'tool' | 'pressure' | 'calibratedUntil'>;

const M36 = { size: 'M36', grade: '10.9', targetTorqueNm: 2800, movedBolts: [] };
const M30 = { ...M36, size: 'M30', targetTorqueNm: 1650 };
const FLANGE_1 = { ...M36, joint: 'Turmflansch 1', boltCount: 120, checkedCount: 12 };
const FLANGE_2 = { ...M36, joint: 'Turmflansch 2', boltCount: 96, checkedCount: 10 };
const YAW_BEARING = { ...M30, joint: 'Azimutlager', boltCount: 72, checkedCount: 8 };

export const TIGHT_JOINTS: SampleJoint[] = [FLANGE_1, FLANGE_2, YAW_BEARING];

export const JOINTS_WITH_MOVED_BOLT: SampleJoint[] = [
  FLANGE_1,
  { ...FLANGE_2, checkedCount: 96, movedBolts: [41] },
  { ...YAW_BEARING, checkedCount: null },
];

export function sampleWrench(now: Date): Wrench {
  return {
    ...WRENCH,
    id: 'sample-wrench',
    calibratedUntil: dayAfter(berlinDay(now), CALIBRATION_DAYS_LEFT),
    updatedAt: now.toISOString(),
  };
}

export async function saveSampleBolts(
  { workDb, newId, now }: WeekTools,
  jobId: string,
  joints: SampleJoint[],
): Promise<void> {
  const wrench = sampleWrench(now());
  const entries = joints.map((joint) => ({
    ...joint,
    id: newId(),
    tool: wrench.name,
    pressure: pressureFor(wrench, joint.targetTorqueNm),
    calibratedUntil: wrench.calibratedUntil,
  }));

  await addSheetEntries(workDb, jobId, 'bolts', entries);
}
