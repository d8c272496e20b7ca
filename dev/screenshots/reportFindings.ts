import { aBladeCrack, aBladeInspection, anOilLeak } from '../../app/tests/fixtures/reportFindings';

export const USUAL_FINDINGS = [
  aBladeCrack(
    {
      severity: 'major',
      category: 4,
      action: 'Vom Seil aus prüfen und laminieren.',
      dueDate: '2027-01-15',
    },
    { id: 'crack' },
  ),
  aBladeCrack(
    {
      damage: 'lightning',
      side: 'suctionSide',
      radiusM: 54,
      category: 2,
      action: 'Blitzschutz durchmessen.',
      dueDate: '2027-03-31',
    },
    { id: 'lightning' },
  ),
  anOilLeak(
    {
      component: 'tower',
      description: 'Spalt und Flugrost an Schraube 41.',
      action: 'Turmflansch 2 erneut prüfen.',
      dueDate: '2027-02-26',
    },
    { id: 'bolt', photoIds: ['photo-1', 'photo-2'] },
  ),
  aBladeCrack(
    {
      damage: 'erosion',
      side: 'leadingEdge',
      radiusM: 46,
      category: 2,
      action: 'Kantenschutz erneuern.',
    },
    { id: 'erosion', state: 'stillThere' },
  ),
  anOilLeak(
    { description: 'Ölaustritt am Filter.', action: 'Dichtsatz tauschen.' },
    { id: 'leak', state: 'fixed' },
  ),
  anOilLeak(
    {
      component: 'safetyEquipment',
      description: 'Prüfung des Feuerlöschers fehlt.',
      dueDate: '2026-12-31',
    },
    { id: 'extinguisher', state: 'notChecked' },
  ),
];

/** Blade A has all its findings at one spot, B has them everywhere, and C has incomplete ones. */
export const CROWDED_BLADES = [
  ...aBladeInspection(),
  ...Array.from({ length: 30 }, (_, index) =>
    aBladeCrack({ blade: 'A', side: 'suctionSide', radiusM: 52 }, { id: `spot-${index}` }),
  ),
  aBladeCrack({ blade: 'C', radiusM: 85 }, { id: 'beyond' }),
  aBladeCrack({ blade: 'C', radiusM: null }, { id: 'no-radius' }),
  aBladeCrack({ blade: 'C', side: null }, { id: 'no-side' }),
  aBladeCrack({ blade: 'C', radiusM: 0 }, { id: 'root', state: 'fixed' }),
  aBladeCrack({ blade: null }, { id: 'no-blade' }),
];
