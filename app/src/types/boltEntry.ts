import { z } from 'zod';

import { idSchema } from './stored';
import { PRESSURE_UNITS } from './torque';

/** An entry records the check of one bolted joint. */
export const boltEntrySchema = z.object({
  id: idSchema,
  joint: z.string(),
  size: z.string(),
  grade: z.string(),
  boltCount: z.int().nullable(),
  checkedCount: z.int().nullable(),
  targetTorqueNm: z.number().nullable(),
  /** The tool, pressure and date are copies, so that a later change of the wrench leaves them as they were. */
  tool: z.string(),
  pressure: z.object({ value: z.number(), unit: z.enum(PRESSURE_UNITS) }).nullable(),
  calibratedUntil: z.iso.date().nullable(),
  /** The bolts of a joint are numbered from 1. */
  movedBolts: z.array(z.int()),
});
export type BoltEntry = z.infer<typeof boltEntrySchema>;

/** Another job offers its joints to a job at the same turbine, or at a turbine of the same type. */
export interface EarlierJoints {
  source: 'turbine' | 'type';
  title: string;
  turbineLabel: string;
  date: string;
  bolts: BoltEntry[];
}
