import type { State } from '@turmlog/contract';

// The register rewords its labels but keeps their ids, so the ids decide.

export const STATUS_IDS = {
  planned: '31',
  operating: '35',
  temporarilyShutDown: '37',
  permanentlyShutDown: '38',
};

export const SITE_IDS = { onLand: '888', atSea: '889' };

export const STATES_BY_ID = new Map<string, State>([
  ['1400', 'BB'],
  ['1401', 'BE'],
  ['1402', 'BW'],
  ['1403', 'BY'],
  ['1404', 'HB'],
  ['1405', 'HE'],
  ['1406', 'HH'],
  ['1407', 'MV'],
  ['1408', 'NI'],
  ['1409', 'NW'],
  ['1410', 'RP'],
  ['1411', 'SH'],
  ['1412', 'SL'],
  ['1413', 'SN'],
  ['1414', 'ST'],
  ['1415', 'TH'],
  ['1416', 'AWZ'],
]);
