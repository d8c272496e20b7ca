import { parseStored } from './parseStored';
import { storedTurbineSchema, TURBINE_VERSION, type StoredTurbine } from '../../types/stored';

export function turbineToJson(turbine: StoredTurbine): string {
  return JSON.stringify({ version: TURBINE_VERSION, ...storedTurbineSchema.parse(turbine) });
}

export function turbineFromJson(json: string): StoredTurbine {
  return parseStored(storedTurbineSchema, json);
}
