import type { Turbine } from '@turmlog/contract';

import type { Localizer } from './createLocalizer';
import { fixQuality } from './positionFacts';
import { isAtTurbine } from '../rules/emergency';
import { isRoughFix, isRoughRegisterPosition } from '../rules/roughPosition';
import type { Fix } from '../types/location';

export interface CallPosition {
  label: string;
  coordinates: string;
  caveat: string | null;
}

interface Sources {
  turbine: Turbine | undefined;
  fix: Fix | null;
  now: Date;
}

/**
 * Returns the positions to read out in an emergency call. The caller may not be at the turbine,
 * so the register's position comes first unless it is rough.
 */
export function callPositions(
  { turbine, fix, now }: Sources,
  localizer: Localizer,
): CallPosition[] {
  if (!turbine) return fix ? [phonePosition(fix, now, localizer)] : [];

  const register = registerPosition(turbine, localizer);
  if (!fix) return [register];

  const phone = phonePosition(fix, now, localizer);
  if (isRoughRegisterPosition(turbine)) return [phone, register];

  return isAtTurbine(turbine, fix) ? [register] : [register, phone];
}

function registerPosition(turbine: Turbine, { t, format }: Localizer): CallPosition {
  return {
    label: t('call.registerPosition'),
    coordinates: format.coordinates(turbine),
    caveat: isRoughRegisterPosition(turbine) ? t('call.rough') : null,
  };
}

function phonePosition(fix: Fix, now: Date, localizer: Localizer): CallPosition {
  return {
    label: localizer.t('call.phonePosition', { quality: fixQuality(fix, now, localizer) }),
    coordinates: localizer.format.coordinates(fix),
    caveat: isRoughFix(fix) ? localizer.t('call.rough') : null,
  };
}
