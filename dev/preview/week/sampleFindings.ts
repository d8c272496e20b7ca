import type { SampleFinding } from './types';

export const SEAL: SampleFinding = {
  id: 'seal',
  component: 'foundation',
  description: 'Abdichtung gerissen',
  action: 'Fuge am Turmfuß erneuern.',
  dueDay: -6,
};

export const OIL_LEAK: SampleFinding = {
  id: 'oil-leak',
  component: 'gearbox',
  description: 'Ölaustritt am Filter',
  action: 'Dichtring tauschen.',
};

export const EROSION: SampleFinding = {
  id: 'erosion',
  component: 'blade',
  blade: 'A',
  side: 'leadingEdge',
  radiusM: 31,
  damage: 'erosion',
  category: 2,
  dueDay: 170,
};

export const CORRODED_BOLT: SampleFinding = {
  id: 'corroded-bolt',
  component: 'tower',
  description: 'Korrosion an Schraube 14',
  action: 'Garnitur an Flansch 1 tauschen.',
  dueDay: 49,
};

export const SHELL_CRACK: SampleFinding = {
  id: 'shell-crack',
  component: 'blade',
  severity: 'major',
  blade: 'C',
  side: 'suctionSide',
  radiusM: 12,
  damage: 'crack',
  category: 4,
  action: 'Vom Seil aus begutachten.',
  dueDay: 7,
};

export const EDGE_CRACK: SampleFinding = {
  id: 'edge-crack',
  component: 'blade',
  severity: 'major',
  blade: 'B',
  side: 'trailingEdge',
  radiusM: 21.5,
  damage: 'crack',
  category: 5,
  action: 'Vor dem Wiederanlauf laminieren.',
  dueDay: 10,
};

export const LIGHTNING: SampleFinding = {
  id: 'lightning',
  component: 'blade',
  blade: 'B',
  side: 'suctionSide',
  radiusM: 33,
  damage: 'lightning',
  category: 3,
  dueDay: 80,
};

export const CHARGER: SampleFinding = {
  id: 'charger',
  component: 'hub',
  severity: 'major',
  description: 'Ladegerät von Achse 2 defekt',
  action: 'Ladegerät tauschen.',
  dueDay: -1,
};
