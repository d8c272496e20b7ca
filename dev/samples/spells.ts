/** The weather that the dev servers can be switched to. */
export const SPELLS = [
  'changing',
  'calm',
  'rising',
  'storm',
  'frost',
  'gaps',
  'gale-warning',
  'hurricane-warning',
  'black-ice',
  'slippery',
  'thunder-warning',
  'advance-notice',
  'thunder-ahead',
  'thaw',
  'no-gust',
  'near-limit',
] as const;
export type Spell = (typeof SPELLS)[number];
