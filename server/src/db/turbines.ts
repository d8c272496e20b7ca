import type { Turbine } from '@turmlog/contract';
import type { Pool } from 'pg';

/** These facts are what the register says about a turbine. */
export type TurbineFacts = Omit<Turbine, 'updatedAt'>;

export const FACT_COLUMNS: Record<keyof TurbineFacts, string> = {
  id: 'id',
  name: 'name',
  windFarm: 'wind_farm',
  manufacturer: 'manufacturer',
  model: 'model',
  status: 'status',
  temporarilyShutDown: 'temporarily_shut_down',
  commissioningDate: 'commissioning_date',
  lat: 'lat',
  lon: 'lon',
  offshore: 'offshore',
  municipality: 'municipality',
  district: 'district',
  postcode: 'postcode',
  state: 'state',
  hubHeightM: 'hub_height_m',
  rotorDiameterM: 'rotor_diameter_m',
  ratedPowerKw: 'rated_power_kw',
};

const FACT_PAIRS = Object.entries(FACT_COLUMNS).map(([field, column]) => `'${field}', ${column}`);

/** This SQL turns a row into a Turbine. It builds JSON, because pg would parse a date into a Date. */
export const TURBINE_JSON = `json_build_object(
  ${FACT_PAIRS.join(', ')},
  'updatedAt', to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)`;

export async function findTurbine(pool: Pool, id: string): Promise<Turbine | null> {
  const { rows } = await pool.query<{ turbine: Turbine }>(
    `SELECT ${TURBINE_JSON} AS turbine FROM turbines WHERE id = $1 AND NOT removed`,
    [id],
  );

  return rows[0]?.turbine ?? null;
}
