import type { Answer } from '../../types/lmra';
import type { Tone } from '../../types/tone';

export const ANSWER_TONES: Record<Answer | 'none', Tone> = {
  yes: 'go',
  no: 'stop',
  na: 'unknown',
  none: 'unknown',
};
