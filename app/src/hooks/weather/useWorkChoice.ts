import { useState } from 'react';

import { useFormat } from '../../i18n/LocaleProvider';
import { parseLimit } from '../../rules/weather/limit';
import { activityOf, TOWER_WORK } from '../../rules/weather/work';
import type { Activity } from '../../types/lmra';
import type { WorkKind } from '../../types/plannedWork';

export interface WorkChoice {
  work: WorkKind;
  /** `liftLimit` is the lift plan's limit as it is typed. */
  liftLimit: string;
  setActivity: (activity: Activity) => void;
  setLiftLimit: (text: string) => void;
}

/** Holds the kind of work that a screen shows the weather for. */
export function useWorkChoice(initial = TOWER_WORK): WorkChoice {
  const format = useFormat();
  const [activity, setActivity] = useState(activityOf(initial));
  const [liftLimit, setLiftLimit] = useState(
    initial.liftLimitMs === null ? '' : format.number(initial.liftLimitMs, 1),
  );
  const work = { activity, liftLimitMs: parseLimit(liftLimit).value };

  return { work, liftLimit, setActivity, setLiftLimit };
}
