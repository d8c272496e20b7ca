import type { SampleSite, Spot } from './types';
import type { Wrench } from '../../../app/src/types/torque';

export const CREW = ['Jana Brandt', 'Murat Yilmaz'];

/** The crew works in one farm for each entry, and two farms have the same customer. */
export const CUSTOMER_BY_FARM = [
  'Beispiel Energie GmbH',
  'Bürgerwind Musterfeld GmbH & Co. KG',
  'Beispiel Energie GmbH',
  'Stadtwerke Musterstadt',
];

export const TURBINES_PER_FARM = 5;

export const FAVORITES: Spot[] = [
  [0, 2],
  [0, 4],
  [1, 0],
  [2, 3],
  [3, 1],
];

/** The Bundesnetzagentur reserves these phone numbers for fiction. */
export const SITES: SampleSite[] = [
  {
    at: [0, 2],
    controlRoom: '040 66969 120',
    access: 'Zufahrt über den Feldweg am Umspannwerk. Schranke: Code 4711.',
  },
  {
    at: [1, 0],
    controlRoom: '030 23125 440',
    access: 'Schlüssel im Tresor an der Übergabestation. Bei Nässe nur mit Allrad.',
  },
  { at: [3, 1], controlRoom: '069 90009 310', access: 'Kranstellfläche freihalten.' },
];

export const WRENCH: Omit<Wrench, 'id' | 'calibratedUntil' | 'updatedAt'> = {
  name: 'HS 3 · 20417',
  pressureUnit: 'bar',
  torqueUnit: 'Nm',
  chart: [
    { pressure: 100, torque: 640 },
    { pressure: 300, torque: 1930 },
    { pressure: 500, torque: 3210 },
    { pressure: 700, torque: 4500 },
  ],
};
