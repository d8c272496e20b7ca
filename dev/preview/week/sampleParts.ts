import type { SamplePart } from './types';

export const SERVICE_PARTS: SamplePart[] = [
  { name: 'Ölfilterelement 10 µm', articleNumber: '104-2210' },
  { name: 'Dichtsatz Filtergehäuse', articleNumber: '104-2287', unit: 'set' },
  { name: 'Getriebeöl ISO VG 320', articleNumber: '520-0320', quantity: 5, unit: 'litre' },
  { name: 'Kohlebürste', articleNumber: '233-0816', quantity: 6 },
];

export const PITCH_PARTS: SamplePart[] = [
  {
    name: 'Pitch-Akkublock 72 V',
    articleNumber: '415-0072',
    oldSerialNumber: 'P-448120',
    newSerialNumber: 'P-902377',
  },
  { name: 'Batteriekabel 16 mm²', articleNumber: '415-0116', quantity: 1.5, unit: 'm' },
];
