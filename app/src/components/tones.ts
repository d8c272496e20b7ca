import type { IconName } from './Icon';
import { findPresent } from '../rules/weather/hazards';
import type { ColorName } from '../theme/colors';
import type { Tone } from '../types/tone';
import type { Judgement } from '../types/weather';

interface ToneLook {
  icon: IconName;
  background: ColorName;
  /** `color` is the colour of text and icons on `background`. */
  color: ColorName;
  onSurface: ColorName;
  onPanel: ColorName;
}

/** Each tone has an icon of its own, so that a status never depends on colour alone. */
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

/** A gust's figure is red above the limit and grey while it is not current. Otherwise it is plain. */
export function gustTone({ verdict, hazards }: Judgement): Tone | null {
  if (verdict === 'above') return 'stop';

  return verdict === 'unknown' || findPresent(hazards, 'outdated') ? 'unknown' : null;
}
