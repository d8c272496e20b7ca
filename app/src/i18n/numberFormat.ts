import type { Position } from '@turmlog/contract';
import type { TFunction } from 'i18next';

import { LOCALES } from './locales';
import { UNIT_SYSTEMS, type Amount } from './units';
import type { NumberProblem } from '../rules/typedNumber';
import { roundGust } from '../rules/weather/verdict';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

const UNKNOWN = '–';
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Formats a value, or returns a dash for null. */
type ValueFormatter = (value: number | null) => string;

export interface NumberFormat {
  /** Formats a number with at most `decimals` decimals. */
  number: (value: number, decimals?: number) => string;
  /** Formats a number without a thousands separator, which could be read as a decimal point. */
  plainNumber: ValueFormatter;
  /** Formats a number for an input, which refuses "770.125" as ambiguous but takes "770.1250". */
  fieldNumber: (value: number) => string;
  /** Formats a torque with one decimal and no thousands separator. */
  torque: ValueFormatter;
  windUnit: string;
  /** Formats a wind speed without its unit. */
  wind: ValueFormatter;
  /** Formats a gust without its unit. A gust above the limit is never rounded down to it. */
  gust: (gustMs: number | null, limitMs: number) => string;
  speed: ValueFormatter;
  length: ValueFormatter;
  distance: ValueFormatter;
  power: ValueFormatter;
  temperature: ValueFormatter;
  precipitation: ValueFormatter;
  fileSize: ValueFormatter;
  /** Formats minutes as hours and minutes without a unit, such as "12:30". */
  duration: ValueFormatter;
  numberProblem: (problem: NumberProblem) => string;
  direction: ValueFormatter;
  coordinates: (position: Position) => string;
}

export function createNumberFormat(language: Language, units: Units, t: TFunction): NumberFormat {
  const digits = createDecimalFormatter(language, { useGrouping: true });
  const plainDigits = createDecimalFormatter(language, { useGrouping: false });
  const number = (value: number, decimals = 0) => digits(value, 0, decimals);
  const plainNumber = orUnknown((value) => plainDigits(value, 0, 6));
  const system = UNIT_SYSTEMS[units];
  const [, windUnit] = system.wind(0);
  const inWindUnit = (speedMs: number) => system.wind(speedMs)[0];
  const withUnit = ([value, unit, decimals]: Amount) => `${number(value, decimals)}\u00a0${unit}`;
  const measure = (convert: (value: number) => Amount) =>
    orUnknown((value) => withUnit(convert(value)));
  const degrees = (value: number, side: string) => `${digits(Math.abs(value), 5, 5)}°\u00a0${side}`;

  return {
    number,
    plainNumber,
    fieldNumber: (value) => plainNumber(value).replace(/[.,]\d{3}$/, '$&0'),
    torque: orUnknown((value) => (value < 0.05 ? `< ${number(0.1, 1)}` : plainDigits(value, 1, 1))),
    windUnit,
    wind: orUnknown((speedMs) => digits(inWindUnit(speedMs), 1, 1)),
    gust: (speedMs, limitMs) =>
      speedMs === null
        ? UNKNOWN
        : digits(roundGust(inWindUnit(speedMs), inWindUnit(limitMs)), 1, 1),
    speed: measure(system.wind),
    length: measure(system.length),
    distance: measure(system.distance),
    power: measure((kw) => (kw < 1000 ? [kw, 'kW', 2] : [kw / 1000, 'MW', 2])),
    temperature: measure(system.temperature),
    precipitation: measure(system.precipitation),
    fileSize: measure((bytes) => (bytes < 1e6 ? [bytes / 1e3, 'kB', 0] : [bytes / 1e6, 'MB', 1])),
    duration: orUnknown(
      (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
    ),
    numberProblem: (problem) =>
      problem.kind === 'ambiguous'
        ? t('numberProblem.ambiguous', {
            asDecimal: plainNumber(problem.asDecimal),
            asThousands: plainNumber(problem.asThousands),
          })
        : t(`numberProblem.${problem.kind}`, problem),
    direction: orUnknown((deg) => t(`compass.${COMPASS_POINTS[Math.round(deg / 45)] ?? 'n'}`)),
    coordinates: ({ lat, lon }) =>
      [
        degrees(lat, t(lat < 0 ? 'compass.s' : 'compass.n')),
        degrees(lon, t(lon < 0 ? 'compass.w' : 'compass.e')),
      ].join('  '),
  };
}

function orUnknown(format: (value: number) => string): ValueFormatter {
  return (value) => (value === null ? UNKNOWN : format(value));
}

/** Building an Intl format is slow on a phone, so each is built once. */
function createDecimalFormatter(language: Language, { useGrouping }: { useGrouping: boolean }) {
  const formats = new Map<string, Intl.NumberFormat>();

  return (value: number, minimumFractionDigits: number, maximumFractionDigits: number): string => {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(LOCALES[language], {
        minimumFractionDigits,
        maximumFractionDigits,
        useGrouping,
      });
    formats.set(key, format);

    return format.format(roundHalfUp(value, maximumFractionDigits));
  };
}

/** Intl rounds a half away from zero on Android but to even on iOS, so the app rounds first. */
function roundHalfUp(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Fifteen digits drop the binary error that makes 1.005 × 100 a little less than 100.5.
  const rounded = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;

  return value < 0 && rounded > 0 ? -rounded : rounded;
}
