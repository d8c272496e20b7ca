import { JOINTS_WITH_MOVED_BOLT, TIGHT_JOINTS } from './sampleBolts';
import {
  CHARGER,
  CORRODED_BOLT,
  EDGE_CRACK,
  EROSION,
  LIGHTNING,
  OIL_LEAK,
  SEAL,
  SHELL_CRACK,
} from './sampleFindings';
import { PITCH_PARTS, SERVICE_PARTS } from './sampleParts';
import { AFTERNOON, MORNING, STILL_WORKING, WHOLE_DAY } from './sampleTimes';
import type { SampleJob } from './types';

const SERVICE = { title: 'Jahreswartung', taskType: 'service', activity: 'tower' } as const;
const OIL = { title: 'Getriebeölprobe', taskType: 'service', activity: 'tower' } as const;
const LIFT = { title: 'Aufzug prüfen', taskType: 'inspection', activity: 'tower' } as const;
const YAW = { title: 'Azimutbremse prüfen', taskType: 'inspection', activity: 'tower' } as const;
const BLADES = { title: 'Blattinspektion', taskType: 'inspection', activity: 'rope' } as const;
const BASE = { title: 'Fundament prüfen', taskType: 'inspection', activity: 'ground' } as const;
const BEACON = { title: 'Befeuerung tauschen', taskType: 'repair', activity: 'roof' } as const;
const PITCH = { title: 'Pitch-Akkus tauschen', taskType: 'repair', activity: 'hub' } as const;
const GENERATOR = { title: 'Generator tauschen', taskType: 'repair', activity: 'crane' } as const;
const GEARBOX = { title: 'Getriebe tauschen', taskType: 'repair', activity: 'crane' } as const;

export const DONE_JOBS: SampleJob[] = [
  {
    ...SERVICE,
    title: 'Halbjahreswartung',
    day: -182,
    at: [0, 2],
    stateLeft: 'running',
    findings: { new: [SEAL, OIL_LEAK] },
  },
  { ...LIFT, day: -34, at: [3, 0], stateLeft: 'running' },
  {
    ...BLADES,
    day: -21,
    at: [0, 2],
    stateLeft: 'running',
    notes: 'Erosion an Blatt A bei der Jahreswartung erneut ansehen.',
    photos: [{ scene: 'blade', caption: 'Erosion an der Vorderkante, Blatt A', finding: EROSION }],
  },
  {
    ...BASE,
    day: -4,
    at: [2, 0],
    times: WHOLE_DAY,
    stateLeft: 'running',
    photos: [{ scene: 'door' }],
  },
  {
    ...OIL,
    day: -3,
    at: [2, 1],
    times: MORNING,
    stateLeft: 'running',
    notes: 'Probe bei 48 °C gezogen. Öl klar, kein Abrieb am Magnetstab.',
  },
  {
    ...PITCH,
    day: -3,
    at: [2, 2],
    times: AFTERNOON,
    stateLeft: 'limited',
    notes: 'Ladegerät von Achse 2 ist bestellt. Die Anlage läuft bis dahin gedrosselt.',
    parts: PITCH_PARTS,
    findings: { new: [CHARGER] },
  },
  {
    ...BLADES,
    day: -2,
    at: [1, 0],
    times: WHOLE_DAY,
    stateLeft: 'stopped',
    notes: 'Anlage bleibt wegen Riss an Blatt B gestoppt. Leitwarte um 14:40 Uhr informiert.',
    lmra: { gust: '5,8' },
    photos: [
      { scene: 'door', caption: 'Turmeingang' },
      { scene: 'blade', caption: 'Riss an der Hinterkante, Blatt B, 35 cm', finding: EDGE_CRACK },
    ],
    findings: { new: [LIGHTNING] },
  },
  {
    ...SERVICE,
    day: -1,
    at: [0, 0],
    times: MORNING,
    stateLeft: 'running',
    bolts: TIGHT_JOINTS,
    notes: 'Wartung nach Plan, ohne Befund.',
    parts: SERVICE_PARTS,
    lmra: { gust: '7,1' },
    photos: [{ scene: 'door' }, { scene: 'flange', caption: 'Turmflansch 1' }],
  },
  {
    ...SERVICE,
    day: -1,
    at: [0, 1],
    times: AFTERNOON,
    stateLeft: 'running',
    bolts: TIGHT_JOINTS,
    lmra: { gust: '8,3' },
  },
];

export const OPEN_JOBS: SampleJob[] = [
  { ...LIFT, day: -2, at: [1, 1], notes: 'Der Schlüssel für den Aufzug fehlte.' },
  {
    ...SERVICE,
    day: 0,
    at: [0, 2],
    times: STILL_WORKING,
    bolts: JOINTS_WITH_MOVED_BOLT,
    notes: 'Ölfilter und Kohlebürsten getauscht. Azimutlager noch abschmieren.',
    parts: SERVICE_PARTS,
    lmra: { gust: '7,4' },
    photos: [
      { scene: 'door', caption: 'Turmeingang' },
      { scene: 'flange', caption: 'Turmflansch 1' },
      { scene: 'bolt', caption: 'Korrosion an Schraube 14, Flansch 1', finding: CORRODED_BOLT },
      { scene: 'flange', caption: 'Turmflansch 2' },
      { scene: 'bolt' },
      {
        scene: 'blade',
        caption: 'Riss an der Saugseite, Blatt C',
        finding: SHELL_CRACK,
        marks: [
          { shape: 'circle', from: { x: -250, y: -50 }, to: { x: 130, y: -50 } },
          { shape: 'arrow', from: { x: 520, y: 680 }, to: { x: 100, y: 280 } },
        ],
      },
      { scene: 'blade' },
    ],
    findings: { stillThere: [EROSION], fixed: [OIL_LEAK] },
  },
  {
    ...OIL,
    day: 0,
    at: [0, 3],
    notes: 'Probeflaschen liegen im Bus, Kiste 2.',
    lmra: { gust: '7,9', answeredCount: 9 },
  },
  {
    ...YAW,
    day: 0,
    at: [0, 1],
    lmra: {
      gust: '8,2',
      no: { questionId: 'ladder', note: 'Steigschutzschiene ist bei 20 m lose.' },
    },
  },
  { ...BEACON, day: 0, at: [0, 4] },
  { ...BLADES, day: 1, at: [1, 2] },
  { ...LIFT, day: 1, at: [1, 3] },
  { ...SERVICE, day: 2, at: [2, 3] },
  { ...PITCH, day: 2, at: [2, 4] },
  { ...GENERATOR, day: 3, at: [3, 1], liftLimitMs: 9, notes: 'Der Kran kommt um 6:30 Uhr.' },
  { ...SERVICE, day: 4, at: [3, 2] },
  { ...SERVICE, day: 4, at: [3, 3] },
  { ...GEARBOX, day: 5, at: [3, 4], notes: 'Der Hubplan steht noch aus.' },
  { title: 'Begehung mit Gutachter', taskType: 'other', activity: null, day: 10, at: [1, 0] },
];
