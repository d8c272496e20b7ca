import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useNow } from '../../hooks/common/useNow';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { isOldFix, distanceIfAwayM } from '../../rules/emergency';
import { isRoughRegisterPosition } from '../../rules/roughPosition';
import type { Fix } from '../../types/location';

interface Props {
  turbine: Turbine | undefined;
  fix: Fix | null;
}

export function PositionWarnings({ turbine, fix }: Props): ReactElement | null {
  const { t, format } = useLocalizer();
  const now = useNow();
  if (fix === null) return null;

  const gapM = turbine ? distanceIfAwayM(turbine, fix) : null;
  const oldFix = isOldFix(fix, now)
    ? t('emergency.oldFix', { age: format.age(fix.at, now) })
    : null;

  if (turbine && gapM !== null) {
    const hint = t(
      isRoughRegisterPosition(turbine) ? 'emergency.apartRoughHint' : 'emergency.apartHint',
    );

    return (
      <Notice
        tone="caution"
        title={t('emergency.apart', { distance: format.distance(gapM) })}
        detail={oldFix ?? hint}
      />
    );
  }
  return oldFix !== null && !turbine ? <Notice tone="caution" title={oldFix} /> : null;
}
