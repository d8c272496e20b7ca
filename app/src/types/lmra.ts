import { z } from 'zod';

import { idSchema, timeSchema } from './stored';
import { hazardSchema } from './weather';

export const ACTIVITIES = ['ground', 'tower', 'roof', 'hub', 'rope', 'crane'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** These activities have a wind limit of their own in Settings. */
export const EXPOSED_ACTIVITIES = ['roof', 'hub', 'rope'] as const;
export type ExposedActivity = (typeof EXPOSED_ACTIVITIES)[number];

export const READING_SOURCES = ['turbine', 'controlRoom', 'crane', 'handHeld'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

const answerSchema = z.enum(['yes', 'no', 'na']);
export type Answer = z.infer<typeof answerSchema>;

const replySchema = z.object({
  questionId: z.string(),
  answer: answerSchema.nullable(),
  note: z.string(),
});

/** The form holds what the crew filled in, with numbers still as typed text. */
export const lmraFormSchema = z.object({
  activity: z.enum(ACTIVITIES).nullable(),
  crew: z.array(z.string()),
  liftLimit: z.string(),
  reading: z.object({
    gust: z.string(),
    typedAt: z.string().nullable(),
    source: z.enum(READING_SOURCES).nullable(),
    note: z.string(),
    /**
     * `earlierNote` is the note as it was when the last reading was cleared. It cannot justify a new
     * reading.
     */
    earlierNote: z.string(),
  }),
  /** Answers and notes are keyed by the question's id. */
  answers: z.record(z.string(), answerSchema),
  notes: z.record(z.string(), z.string()),
  confirmed: z.boolean(),
});
export type LmraForm = z.infer<typeof lmraFormSchema>;

export const jobDraftSchema = z.object({
  jobId: idSchema,
  form: lmraFormSchema,
  /** This time never changes, so it tells one draft of a job from the next. */
  startedAt: timeSchema,
  touchedAt: timeSchema,
});
export type JobDraft = z.infer<typeof jobDraftSchema>;
export type LmraDraft = Pick<JobDraft, 'form' | 'touchedAt'>;

const stopReasonSchema = z.enum([
  'answeredNo',
  'readingAboveLimit',
  'earlierReading',
  'windWarning',
  'forecastAboveLimit',
  'gustUnknown',
  'thunderstormWarning',
  'thunderForecast',
  'crewTooSmall',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

/** An LMRA records what the phone knew about the weather when it was assessed. */
const lmraWeatherSchema = z.object({
  source: z.string(),
  fetchedAt: z.string(),
  isFresh: z.boolean(),
  heightM: z.number(),
  heightBasis: z.enum(['ground', 'calculated', 'estimated']),
  /** The gust and the mean wind are those at `heightM`. */
  gustMs: z.number().nullable(),
  windMs: z.number().nullable(),
  tempC: z.number().nullable(),
  precipMm: z.number().nullable(),
  visibilityM: z.number().nullable(),
  icing: z.enum(['unlikely', 'possible', 'likely', 'unknown']),
  thunder: z.boolean().nullable(),
  thunderstormWarning: z.enum(['inForce', 'none', 'notChecked', 'notCovered']),
  hazards: z.array(hazardSchema).default([]),
  /** An older record has no hazards, but the time from which the gust was to be above the limit. */
  limitCrossingAt: z.string().nullish(),
});
export type LmraWeather = z.infer<typeof lmraWeatherSchema>;

const measuredGustSchema = z.object({
  gustMs: z.number(),
  typedAt: z.string().nullable(),
  source: z.enum([...READING_SOURCES, 'notGiven']),
  /** The standing says whether the reading allows work despite the forecast, and otherwise why not. */
  standing: z.enum([
    'clears',
    'aboveLimit',
    'wrongSource',
    'outdated',
    'superseded',
    'severeWarning',
    'iced',
    'needsNote',
    'noLimit',
  ]),
});
export type MeasuredGust = z.infer<typeof measuredGustSchema>;

/** An earlier reading comes from an LMRA that was locked at the same turbine a short time before. */
const earlierReadingSchema = measuredGustSchema
  .pick({ gustMs: true, source: true })
  .extend({ typedAt: z.string() });
export type EarlierReading = z.infer<typeof earlierReadingSchema>;

const assessmentSchema = z.object({
  activity: z.enum(ACTIVITIES),
  crew: z.array(z.string()),
  /** The limit is null for a crane lift whose lift plan's limit was not entered. */
  limitMs: z.number().nullable(),
  weather: lmraWeatherSchema.nullable(),
  reading: measuredGustSchema.nullable(),
  earlierReading: earlierReadingSchema.nullable().default(null),
  windNote: z.string(),
  answers: z.array(replySchema),
  reasons: z.array(stopReasonSchema),
});
export type Assessment = z.infer<typeof assessmentSchema>;

/** A stored LMRA without a version has version 1. */
export const LMRA_VERSION = 2;

/** A submitted LMRA is never rewritten, so a new field needs a default, and raises the version. */
export const lmraSchema = assessmentSchema.extend({
  id: z.string(),
  jobId: z.string(),
  answers: z.array(replySchema.extend({ wording: z.object({ en: z.string(), de: z.string() }) })),
  result: z.enum(['go', 'stop']),
  submittedAt: z.string(),
  /** `draftStartedAt` names the draft that became the LMRA. A record of version 1 names none. */
  draftStartedAt: z.string().nullable().default(null),
  /** The form showed the crew these stops. A record of version 1 names none. */
  seenStopIds: z.array(z.string()).default([]),
});
export type Lmra = z.infer<typeof lmraSchema>;
export type NewLmra = Omit<Lmra, 'draftStartedAt'>;

/**
 * A backup says which LMRAs are the user's own, so that a new phone knows the user's crew. Format 1
 * does not say so, and all of its LMRAs count.
 */
export const backedUpLmraSchema = lmraSchema.extend({ isOwn: z.boolean().default(true) });
export type BackedUpLmra = z.infer<typeof backedUpLmraSchema>;

export type LmraOutcome = Pick<Lmra, 'result' | 'activity' | 'submittedAt'>;
