/** The dev servers can be switched to each of these weather scenarios. */
export const SCENARIOS = [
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
export type Scenario = (typeof SCENARIOS)[number];
