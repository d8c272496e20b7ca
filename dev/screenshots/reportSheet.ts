import type { SheetLists } from '../../app/src/types/serviceSheet';
import type { Stroke } from '../../app/src/types/signature';
import { aBoltEntry } from '../../app/tests/fixtures/boltEntry';
import { aJob } from '../../app/tests/fixtures/job';
import { aPart } from '../../app/tests/fixtures/part';
import { aTimeEntry } from '../../app/tests/fixtures/timeEntry';

const day = aJob().date;
const WRENCH = { tool: 'HS 3 · 20417', calibratedUntil: '2027-06-30' };

export const USUAL_SHEET: SheetLists = {
  times: [
    aTimeEntry({ day, kind: 'travel', from: '06:30', to: '07:30', distanceKm: 62 }),
    aTimeEntry({ day, from: '07:30', to: '12:30', breakMinutes: 30 }),
    aTimeEntry({ day, kind: 'waiting', from: '12:30', to: '14:15' }),
    aTimeEntry({ day, kind: 'travel', from: '14:15', to: '15:30', distanceKm: 62 }),
  ],
  parts: [
    aPart({ name: 'Ölfilterelement 10 µm', articleNumber: '104-2210' }),
    aPart({ unit: 'set', name: 'Dichtsatz Filtergehäuse', articleNumber: '104-2287' }),
    aPart({
      quantity: 5.5,
      unit: 'litre',
      name: 'Getriebeöl ISO VG 320',
      articleNumber: '520-0320',
    }),
    aPart({ oldSerialNumber: 'D-771204', newSerialNumber: 'D-903441' }),
  ],
  bolts: [
    aBoltEntry({ ...WRENCH, joint: 'Turmflansch 1', boltCount: 120, checkedCount: 12 }),
    aBoltEntry({ ...WRENCH, joint: 'Turmflansch 2', movedBolts: [41] }),
  ],
};

export const SMALL_SHEET: SheetLists = {
  times: USUAL_SHEET.times.slice(0, 2),
  parts: USUAL_SHEET.parts.slice(0, 1),
  bolts: USUAL_SHEET.bolts.slice(0, 1),
};

export const LONG_SHEET: SheetLists = {
  times: [
    ...USUAL_SHEET.times,
    aTimeEntry({ day: '2027-03-27', from: '22:00', to: '06:00', breakMinutes: 45 }),
    aTimeEntry({
      day: '2027-03-29',
      to: null,
      people: [
        'Jana Brandt',
        'Murat Yilmaz',
        'Łukasz Wiśniewski',
        'Anne-Kathrin Müller-Lüdenscheidt',
      ],
    }),
  ],
  parts: [
    ...Array.from({ length: 10 }, () => USUAL_SHEET.parts).flat(),
    aPart({
      name: 'Schleifringübertrager mit Drehgeber und vorkonfektionierter Anschlussleitung',
      oldSerialNumber: '0123456789'.repeat(4),
    }),
  ],
  bolts: [
    ...USUAL_SHEET.bolts,
    aBoltEntry({
      joint: 'Blattlager B an der Nabe, äußerer Lochkreis',
      calibratedUntil: '2026-12-31',
      movedBolts: [1, 2, 3, 17, 18, 41, 42, 95, 96],
    }),
    aBoltEntry({ joint: 'Azimutlager', checkedCount: null, tool: '', pressure: null }),
  ],
};

/** The scrawl is a row of slanted loops, with a line beneath. */
export const SCRAWL: Stroke[] = [
  Array.from({ length: 160 }, (_, step) => {
    const height = (1 - Math.cos(step / 4)) * (18 + 60 * Math.cos(step / 26) ** 4);

    return [
      Math.round(30 + step * 3 + 22 * Math.sin(step / 4) + height / 3),
      Math.round(185 - height),
    ];
  }),
  [
    [60, 215],
    [540, 198],
  ],
];
