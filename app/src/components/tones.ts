import type { IconName } from './Icon';
import { isPast } from '../rules/lmra/conclude';
import type { DayPlan } from '../rules/weather/windows';
import type { ColorName } from '../theme/colors';
import type { LmraOutcome } from '../types/lmra';
import type { Tone } from '../types/tone';
import type { Verdict } from '../types/wind';

interface ToneLook {
  icon: IconName;
  background: ColorName;
  /** On its own background. */
  color: ColorName;
  onSurface: ColorName;
  onPanel: ColorName;
}

/** A status is a shape as well as a colour. */
export const TONES: Record<Tone, ToneLook> = {
  go: {
    icon: 'check-circle',
    background: 'goSoft',
    color: 'go',
    onSurface: 'go',
    onPanel: 'panelGo',
  },
  caution: {
    icon: 'alert',
    background: 'cautionSoft',
    color: 'caution',
    onSurface: 'caution',
    onPanel: 'panelCaution',
  },
  stop: {
    icon: 'alert-octagon',
    background: 'stop',
    color: 'onStop',
    onSurface: 'stop',
    onPanel: 'panelStop',
  },
  unknown: {
    icon: 'circle-outline',
    background: 'surfaceMuted',
    color: 'textMuted',
    onSurface: 'textMuted',
    onPanel: 'onPanelMuted',
  },
};

export const VERDICT_TONES: Record<Verdict, Tone> = {
  below: 'go',
  near: 'caution',
  above: 'stop',
  outdated: 'unknown',
  unknown: 'unknown',
};

/** A go from an earlier day is no longer green. */
export function lmraTone(lmra: LmraOutcome, now: Date): Tone {
  return lmra.result === 'go' && isPast(lmra, now) ? 'unknown' : lmra.result;
}

export const OUTLOOK_TONES: Record<DayPlan['outlook'], Tone> = {
  allDay: 'go',
  partly: 'caution',
  none: 'stop',
  unknown: 'unknown',
  trend: 'unknown',
  over: 'unknown',
};
