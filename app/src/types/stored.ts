import { z } from 'zod';

/** An id allows only safe characters, because it can become part of a file's name. */
export const idSchema = z.string().regex(/^[\w-]+$/);
export const timeSchema = z.iso.datetime();

/** A stored turbine without a version has version 1. */
export const TURBINE_VERSION = 1;

/**
 * A job, a finding or a favorite keeps this copy of its turbine. It is declared apart from the API's
 * turbine, so that a change of the API cannot make stored work unreadable. A new field needs a default.
 */
export const storedTurbineSchema = z.object({
  id: z.string(),
  name: z.string(),
  windFarm: z.string().nullable(),
  manufacturer: z.string().nullable(),
  model: z.string().nullable(),
  status: z.enum(['existing', 'planned']),
  temporarilyShutDown: z.boolean(),
  commissioningDate: z.iso.date().nullable(),
  lat: z.number(),
  lon: z.number(),
  offshore: z.boolean(),
  municipality: z.string().nullable(),
  district: z.string().nullable(),
  postcode: z.string().nullable(),
  // prettier-ignore
  state: z.enum([
    'BB', 'BE', 'BW', 'BY', 'HB', 'HE', 'HH', 'MV', 'NI', 'NW', 'RP', 'SH', 'SL', 'SN', 'ST', 'TH', 'AWZ',
  ]).nullable(),
  hubHeightM: z.number().nullable(),
  rotorDiameterM: z.number().nullable(),
  ratedPowerKw: z.number().nullable(),
  updatedAt: timeSchema,
});
export type StoredTurbine = z.infer<typeof storedTurbineSchema>;

export type NamedTurbine = Pick<
  StoredTurbine,
  'id' | 'name' | 'windFarm' | 'municipality' | 'district'
>;
