import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CROWDED_BLADES, USUAL_FINDINGS } from './reportFindings';
import { LONG_SHEET, SCRAWL, SMALL_SHEET, USUAL_SHEET } from './reportSheet';
import { projectFolder } from './tour';
import { ALL_YES, anLmra, aReading } from '../../app/tests/fixtures/lmra';
import { ARROW, CIRCLE } from '../../app/tests/fixtures/marks';
import {
  aWeather,
  GALE_WARNING,
  minutesLater,
  warningsWith,
} from '../../app/tests/fixtures/weather';
import { printSample, test, type Sample } from '../../e2e/report/print';

const NOTES =
  'Sicht- und Markierungsprüfung der Schrauben an den Turmflanschen 1 und 2. Die Arbeit wurde nach der Pause wegen zunehmenden Windes nicht wieder aufgenommen.';

const GO = anLmra(
  { answers: { ...ALL_YES, electrician: 'na' } },
  { weather: aWeather({ inHour: { 11: { gustHubMs: 14 } } }) },
);

const STOP = anLmra(
  {
    activity: 'roof',
    reading: aReading('12,9'),
    answers: { rightTurbine: 'yes', wind: 'no' },
    notes: { wind: 'Nimmt zu. Flansch 3 verschoben.' },
  },
  {
    now: minutesLater(330),
    weather: aWeather({
      inHour: { 11: { gustHubMs: 14 } },
      warnings: warningsWith({ thunderstorm: true }),
    }),
  },
);

const LIFT = anLmra(
  { activity: 'crane', liftLimit: '9', reading: aReading('7', 'crane') },
  { now: minutesLater(500), weather: null },
);

const OVERRULED = anLmra(
  { reading: aReading('7,5', 'turbine', 'Die Warnung gilt nur oberhalb von 1000 m.') },
  {
    weather: aWeather({ warnings: warningsWith(GALE_WARNING), inHour: { 10: { thunder: true } } }),
  },
);

const USUAL = {
  hasLogo: true,
  sender: {
    company: 'Muster Windservice GmbH',
    companyContact: 'Musterstraße 12 · 38640 Goslar',
    technician: 'Jana Brandt',
  },
  job: {
    title: 'Prüfung der Flanschschrauben',
    customer: 'Beispiel Energie GmbH',
    orderNumber: 'A-2027-0142',
    stateLeft: 'running',
    status: 'done',
    notes: NOTES,
  },
  lmras: [GO, STOP],
  findings: USUAL_FINDINGS,
  sheet: USUAL_SHEET,
  signatures: [
    { name: 'Jana Brandt', strokes: SCRAWL, signedAt: minutesLater(380).toISOString() },
    { role: 'customer', isAbsent: true },
  ],
  photos: [
    { caption: 'Turmtür', lat: 53.91, lon: 9.12 },
    { caption: 'Spalt <b & >0,2 mm am Flansch 2', lat: 53.91, lon: 9.12 },
    {
      caption: 'Flugrost an der Scheibe von Schraube 41',
      marks: [ARROW, CIRCLE],
      takenAt: null,
    },
  ],
} satisfies Sample;

const SAMPLES: Record<string, Sample> = {
  bare: {},
  small: {
    ...USUAL,
    job: {
      ...USUAL.job,
      taskType: 'service',
      notes: `${NOTES}\nLeitwarte um 14:40 Uhr informiert.`,
    },
    lmras: [anLmra()],
    findings: [],
    sheet: SMALL_SHEET,
    signatures: [
      { name: 'Jana Brandt', strokes: SCRAWL },
      { role: 'customer', name: 'Karl Petersen', strokes: SCRAWL },
    ],
    photos: [],
  },
  usual: USUAL,
  blades: {
    job: { title: 'Rotorblattinspektion', taskType: 'inspection' },
    findings: CROWDED_BLADES,
  },
  long: {
    ...USUAL,
    job: {
      ...USUAL.job,
      title: NOTES.slice(0, 80),
      stateLeft: 'limited',
      notes: `${NOTES}\n\n`.repeat(16),
    },
    sheet: LONG_SHEET,
    lmras: [GO, OVERRULED, STOP, LIFT],
    photos: USUAL.photos.map((photo) => ({ ...photo, caption: NOTES.repeat(2).slice(0, 200) })),
  },
};

for (const [name, sample] of Object.entries(SAMPLES)) {
  test(`a ${name} report`, async ({ printPage, locale }) => {
    const pdf = await printSample(printPage, {
      ...sample,
      language: locale === 'de-DE' ? 'de' : 'en',
    });

    await mkdir(projectFolder(), { recursive: true });
    await writeFile(path.join(projectFolder(), `report-${name}.pdf`), pdf);
  });
}
