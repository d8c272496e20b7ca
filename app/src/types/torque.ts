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

export interface ChartRow {
  pressure: number;
  torque: number;
}

/** A hydraulic wrench. Its chart keeps the units that it is printed in. */
export interface Wrench {
  id: string;
  name: string;
  pressureUnit: PressureUnit;
  torqueUnit: TorqueUnit;
  /** Two rows or more, in which pressure and torque both rise. */
  chart: ChartRow[];
  updatedAt: string;
}

export type TypedChartRow = Record<keyof ChartRow, string>;

export interface TypedWrench extends Pick<Wrench, 'name' | 'pressureUnit' | 'torqueUnit'> {
  rows: TypedChartRow[];
}
