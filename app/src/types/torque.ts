import { z } from 'zod';

import { idSchema, timeSchema } from './stored';

export const TORQUE_MODES = ['convert', 'extension', 'multiplier', 'hydraulic'] as const;
export type TorqueMode = (typeof TORQUE_MODES)[number];

export const TORQUE_UNITS = ['Nm', 'ft·lbf', 'in·lbf', 'kgf·m'] as const;
export type TorqueUnit = (typeof TORQUE_UNITS)[number];

export const PRESSURE_UNITS = ['bar', 'psi'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

export type TorqueFieldName = 'torque' | 'length' | 'extension' | 'angle' | 'ratio';

/** What the user has typed and chosen. The modes share it. */
export interface TorqueEntries extends Record<TorqueFieldName, string> {
  mode: TorqueMode;
  unit: TorqueUnit;
  wrenchId: string | null;
}

const chartRowSchema = z.object({ pressure: z.number(), torque: z.number() });
export type ChartRow = z.infer<typeof chartRowSchema>;

/** A hydraulic wrench's chart keeps the units that it is printed in. */
export const wrenchSchema = z.object({
  id: idSchema,
  name: z.string(),
  pressureUnit: z.enum(PRESSURE_UNITS),
  torqueUnit: z.enum(TORQUE_UNITS),
  /** A chart has two rows or more, in which pressure and torque both rise. */
  chart: z.array(chartRowSchema),
  calibratedUntil: z.iso.date().nullable(),
  updatedAt: timeSchema,
});
export type Wrench = z.infer<typeof wrenchSchema>;

export type TypedChartRow = Record<keyof ChartRow, string>;

export interface TypedWrench extends Omit<Wrench, 'id' | 'chart' | 'updatedAt'> {
  rows: TypedChartRow[];
}
