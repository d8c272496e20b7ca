import type { Turbine } from '@turmlog/contract';

import type { Activity } from './lmra';

/** The kind of work decides at which height and against which limit the wind is judged. */
export interface WorkKind {
  /** Work without an activity is planned as work in the tower and nacelle. */
  activity: Activity | null;
  /** Only a crane lift uses this limit, which comes from its lift plan. */
  liftLimitMs: number | null;
}

/** Work windows are found for planned work. A `Job` is one. */
export interface PlannedWork extends WorkKind {
  turbine: Pick<Turbine, 'id' | 'lat' | 'lon'>;
}
