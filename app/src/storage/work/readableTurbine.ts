import { type ListedTurbine, listedTurbineSchema } from '../../types/job';

/** SQLite's JSON functions fail on a text that is no JSON. */
export const TURBINE_JSON = `iif(json_valid(turbine), turbine, 'null')`;

/** Takes the value of `TURBINE_JSON`, and returns null for a damaged turbine. */
export function readableTurbine(json: string): ListedTurbine | null {
  return listedTurbineSchema.safeParse(JSON.parse(json)).data ?? null;
}
