import { weatherSchema, type Conditions } from '@turmlog/contract';
import { z } from 'zod';

import type { Tone } from './tone';

/** The phone caches the server's weather together with what it knows about the download. */
export const cachedWeatherSchema = z.compile(
  z.object({
    ...weatherSchema.shape,
    /** The time of the download is by the phone's clock. */
    downloadedAt: z.string().nullable().default(null),
    /** The server's clock was this far ahead of the phone's at the download. */
    clockOffsetMillis: z.number().default(0),
    /** The register has given the turbine another hub height since the download. */
    hubHeightChanged: z.boolean().default(false),
  }),
);
export type CachedWeather = z.infer<typeof cachedWeatherSchema>;

/** Cached weather without its hours is enough to tell how current it is. */
export type WeatherMetadata = Omit<CachedWeather, 'hours'>;

/** A verdict says how a wind speed compares with a limit. */
export type Verdict = 'below' | 'near' | 'above' | 'unknown';

/** Screens list hazards in this order, which follows how much each speaks against work. */
export const HAZARD_KINDS = [
  'thunderWarning',
  'thunder',
  'severeWindWarning',
  'lockedReadingAboveLimit',
  'windWarning',
  'aboveLimit',
  'strongerWind',
  'iceLikely',
  'gustUnknown',
  'outdated',
  'thunderOrIceUnknown',
  'icePossible',
  'advanceNotice',
  'otherWarning',
  'nearLimit',
  'warningsNotChecked',
] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

/** A hazard is one thing that speaks against work. Missing and old data count as hazards too. */
export const hazardSchema = z.object({
  kind: z.enum(HAZARD_KINDS),
  /** Only a hazard that still lies ahead has a start. */
  startsAt: z.string().optional(),
  /** A hazard of wind has the gust that was compared with the limit. */
  gustMs: z.number().nullish(),
  /** A hazard from an official warning has the warning's headline. */
  headline: z.object({ en: z.string(), de: z.string() }).optional(),
});
export type Hazard = z.infer<typeof hazardSchema>;

/** The weather is judged from this, and from nothing else. */
export interface WeatherContext {
  weather: CachedWeather;
  /** A gust that a crew has just measured at the turbine can stop work, but never clears it. */
  reading: { gustMs: number } | null;
  height: 'ground' | 'hub';
  limitMs: number;
  /** The time is the phone's own. The rules correct it by the weather's clock offset. */
  now: Date;
}

export interface Judgement {
  /** The tone is 'go' only if nothing known speaks against work. */
  tone: Tone;
  /** The worst hazard comes first. */
  hazards: Hazard[];
  /** The figures are the model's. An official warning raises only the icing. */
  conditions: Conditions;
  /** `gustMs` is the model's gust at the height of the work. */
  gustMs: number | null;
  /**
   * `gustLowerBoundMs` is the strongest of the model's winds for that height, which a gust is never
   * below.
   */
  gustLowerBoundMs: number | null;
  /** The verdict is on the model's wind alone. It colours figures and bars, and clears nothing. */
  verdict: Verdict;
}
