import type { Tone } from '../../types/tone';
import { HAZARD_KINDS, type Hazard, type HazardKind } from '../../types/weather';

/** An hour with a hazard that blocks work is in no work window. */
const KINDS: Record<HazardKind, { tone: Tone; blocksWork: boolean }> = {
  thunderWarning: { tone: 'stop', blocksWork: true },
  thunder: { tone: 'stop', blocksWork: true },
  severeWindWarning: { tone: 'stop', blocksWork: true },
  lockedReadingAboveLimit: { tone: 'stop', blocksWork: true },
  windWarning: { tone: 'stop', blocksWork: true },
  aboveLimit: { tone: 'stop', blocksWork: true },
  strongerWind: { tone: 'stop', blocksWork: true },
  iceLikely: { tone: 'caution', blocksWork: true },
  gustUnknown: { tone: 'unknown', blocksWork: true },
  outdated: { tone: 'unknown', blocksWork: false },
  thunderOrIceUnknown: { tone: 'unknown', blocksWork: true },
  icePossible: { tone: 'caution', blocksWork: false },
  advanceNotice: { tone: 'caution', blocksWork: false },
  otherWarning: { tone: 'caution', blocksWork: false },
  nearLimit: { tone: 'caution', blocksWork: false },
  warningsNotChecked: { tone: 'unknown', blocksWork: false },
};

const WORST_TONE_FIRST: Tone[] = ['stop', 'caution', 'unknown'];

export function blocksWork({ kind }: Hazard): boolean {
  return KINDS[kind].blocksWork;
}

/** Tells whether a hazard stands for missing or old data rather than for known weather. */
export function isDataGap({ kind }: Hazard): boolean {
  return KINDS[kind].tone === 'unknown';
}

export function isPresent({ startsAt }: Hazard): boolean {
  return startsAt === undefined;
}

export function findPresent(hazards: Hazard[], kind: HazardKind): Hazard | undefined {
  return hazards.find((hazard) => hazard.kind === kind && isPresent(hazard));
}

/** A hazard that will stop work is a caution until it starts. */
export function hazardTone(hazard: Hazard): Tone {
  const { tone } = KINDS[hazard.kind];

  return tone === 'stop' && !isPresent(hazard) ? 'caution' : tone;
}

export function worstTone(tones: Tone[]): Tone {
  return WORST_TONE_FIRST.find((tone) => tones.includes(tone)) ?? 'go';
}

/** Keeps one hazard of each kind, and sorts them with those that block work now on top. */
export function worstFirst(hazards: Hazard[]): Hazard[] {
  const rank = ({ kind }: Hazard) => HAZARD_KINDS.indexOf(kind);
  const byKind = [...hazards]
    .sort((a, b) => rank(a) - rank(b) || byUrgency(a, b))
    .filter((hazard, index, sorted) => hazard.kind !== sorted[index - 1]?.kind);
  const blocksNow = (hazard: Hazard) => isPresent(hazard) && blocksWork(hazard);

  return [...byKind.filter(blocksNow), ...byKind.filter((hazard) => !blocksNow(hazard))];
}

/** Of two hazards of one kind, the earlier is more urgent, and then the one with the stronger gust. */
function byUrgency(a: Hazard, b: Hazard): number {
  const start = ({ startsAt }: Hazard) => (startsAt === undefined ? 0 : Date.parse(startsAt));

  return start(a) - start(b) || (b.gustMs ?? 0) - (a.gustMs ?? 0);
}
