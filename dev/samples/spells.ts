/** The dev servers can be switched to each of these spells of weather. */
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
