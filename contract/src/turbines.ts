import { z } from 'zod';

/** The codes are the sixteen federal states, and AWZ for the exclusive economic zone at sea. */
// prettier-ignore
export const stateSchema = z.enum([
  'BB', 'BE', 'BW', 'BY', 'HB', 'HE', 'HH', 'MV', 'NI', 'NW', 'RP', 'SH', 'SL', 'SN', 'ST', 'TH', 'AWZ',
]);
export type State = z.infer<typeof stateSchema>;

export const turbineSchema = z.object({
  id: z.string().describe("The register's number"),
  name: z.string().describe("The register's number where the unit has no name"),
  windFarm: z.string().nullable(),
  manufacturer: z.string().nullable().describe('The brand, not the legal name'),
  model: z.string().nullable(),
  status: z.enum(['existing', 'planned']),
  temporarilyShutDown: z.boolean(),
  commissioningDate: z.iso.date().nullable().describe('For a planned turbine, the planned day'),
  lat: z.number(),
  lon: z.number(),
  offshore: z.boolean(),
  municipality: z.string().nullable(),
  district: z.string().nullable(),
  postcode: z.string().nullable(),
  state: stateSchema.nullable(),
  hubHeightM: z.number().nullable(),
  rotorDiameterM: z.number().nullable(),
  ratedPowerKw: z.number().nullable(),
  updatedAt: z.iso.datetime().describe('When the server saw the row change'),
});
export type Turbine = z.infer<typeof turbineSchema>;

export const datasetVersionSchema = z.object({
  datasetVersion: z.string().describe('Opaque. It changes only when the data does.'),
});

/** A page of this size is under 200 kB gzipped. */
export const MAX_PAGE_SIZE = 4000;
/** A page of this size arrives within the app's timeout at about 10 kbit/s. */
export const MIN_PAGE_SIZE = 250;

export const turbinePageQuerySchema = z.object({
  since: z.string().optional().describe('The dataset version that the phone has'),
  cursor: z.string().optional().describe('The nextCursor of the page before'),
  limit: z.coerce
    .number()
    .int()
    .min(MIN_PAGE_SIZE)
    .max(MAX_PAGE_SIZE)
    .optional()
    .describe(`The most rows that the page may hold, ${MAX_PAGE_SIZE} by default`),
});
export type TurbinePageQuery = z.infer<typeof turbinePageQuerySchema>;

// The schema is compiled, because a phone checks 40,000 turbines with it.
export const turbinePageSchema = z.compile(
  z.object({
    datasetVersion: z.string(),
    full: z.boolean().describe('The pages replace what the phone has, instead of changing it'),
    total: z.int().describe('How many turbines all pages of this download hold together'),
    turbines: z.array(turbineSchema),
    removedIds: z.array(z.string()),
    nextCursor: z.string().nullable(),
  }),
);
export type TurbinePage = z.infer<typeof turbinePageSchema>;

/** A cursor from before the latest import gets this status. The download has to start again. */
export const OUTDATED_CURSOR_STATUS = 409;
