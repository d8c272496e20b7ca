import type { Severity } from '../types/finding';
import type { StateLeft } from '../types/job';
import type { Tone } from '../types/tone';

export const SEVERITY_TONES: Record<Severity, Tone> = { minor: 'caution', major: 'stop' };

export const STATE_LEFT_TONES: Record<StateLeft, Tone> = {
  running: 'go',
  limited: 'caution',
  stopped: 'stop',
};
