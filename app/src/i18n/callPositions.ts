import type { Turbine } from '@turmlog/contract';

import type { Wording } from './createLocale';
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

/** The caller may not be at the turbine, so the register's position leads unless it is rough. */
export function callPositions({ turbine, fix, now }: Sources, wording: Wording): CallPosition[] {
  if (!turbine) return fix ? [phonePosition(fix, now, wording)] : [];

  const register = registerPosition(turbine, wording);
  if (!fix) return [register];

  const phone = phonePosition(fix, now, wording);
  if (isRoughRegisterPosition(turbine)) return [phone, register];

  return isAtTurbine(turbine, fix) ? [register] : [register, phone];
}

function registerPosition(turbine: Turbine, { t, format }: Wording): CallPosition {
  return {
    label: t('call.registerPosition'),
    coordinates: format.coordinates(turbine),
    caveat: isRoughRegisterPosition(turbine) ? t('call.rough') : null,
  };
}

function phonePosition(fix: Fix, now: Date, wording: Wording): CallPosition {
  return {
    label: wording.t('call.phonePosition', { quality: fixQuality(fix, now, wording) }),
    coordinates: wording.format.coordinates(fix),
    caveat: isRoughFix(fix) ? wording.t('call.rough') : null,
  };
}
