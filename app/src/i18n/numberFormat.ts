import type { TFunction } from 'i18next';

import { roundGust } from '../rules/weather/verdict';
import type { Language } from '../types/language';
import type { Position } from '../types/map';
import { LOCALES } from './locales';

const UNKNOWN = '–';
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Gives a dash for null. */
type Measure = (value: number | null) => string;

export interface NumberFormat {
  /** With at most that many decimals. */
  number: (value: number, decimals?: number) => string;
  /** At most four characters, for a cluster. */
  shortCount: (count: number) => string;
  windUnit: string;
  /** Without the unit. */
  wind: Measure;
  /** Without the unit. */
  gust: (gustMs: number | null, limitMs: number) => string;
  limit: Measure;
  length: Measure;
  distance: Measure;
  power: Measure;
  temperature: Measure;
  precipitation: Measure;
  direction: Measure;
  coordinates: (position: Position) => string;
}

export function createNumberFormat(language: Language, t: TFunction): NumberFormat {
  const digits = createDigits(language);
  const number = (value: number, decimals = 0) => digits(value, 0, decimals);
  const withUnit = (value: number, decimals: number, unit: string) =>
    `${number(value, decimals)}\u00a0${unit}`;
  const degrees = (value: number, side: string) => `${digits(Math.abs(value), 5, 5)}°\u00a0${side}`;

  return {
    number,
    shortCount: (count) =>
      count < 1000 ? number(count) : `${number(count / 1000, count < 10_000 ? 1 : 0)}k`,
    windUnit: 'm/s',
    wind: orUnknown((ms) => digits(ms, 1, 1)),
    gust: (ms, limitMs) => (ms === null ? UNKNOWN : digits(roundGust(ms, limitMs), 1, 1)),
    limit: orUnknown((ms) => withUnit(ms, 1, 'm/s')),
    length: orUnknown((m) => withUnit(m, 1, 'm')),
    distance: orUnknown((m) =>
      m < 1000 ? withUnit(m, 0, 'm') : withUnit(m / 1000, m < 10_000 ? 1 : 0, 'km'),
    ),
    power: orUnknown((kw) => (kw < 1000 ? withUnit(kw, 2, 'kW') : withUnit(kw / 1000, 2, 'MW'))),
    temperature: orUnknown((celsius) => withUnit(celsius, 0, '°C')),
    precipitation: orUnknown((mm) => withUnit(mm, 1, 'mm')),
    direction: orUnknown((deg) => t(`compass.${COMPASS_POINTS[Math.round(deg / 45)] ?? 'n'}`)),
    coordinates: ({ lat, lon }) =>
      [
        degrees(lat, t(lat < 0 ? 'compass.s' : 'compass.n')),
        degrees(lon, t(lon < 0 ? 'compass.w' : 'compass.e')),
      ].join('  '),
  };
}

function orUnknown(format: (value: number) => string): Measure {
  return (value) => (value === null ? UNKNOWN : format(value));
}

/** Building an Intl format is slow on a phone, so each is built once. */
function createDigits(language: Language) {
  const formats = new Map<string, Intl.NumberFormat>();

  return (value: number, minimumFractionDigits: number, maximumFractionDigits: number): string => {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(LOCALES[language], { minimumFractionDigits, maximumFractionDigits });
    formats.set(key, format);

    return format.format(value).replace(/^-0$/, '0');
  };
}
