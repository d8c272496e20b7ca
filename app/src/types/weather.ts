import type { Warnings, WeatherSnapshot } from '@turmlog/contract';

/** When a turbine's weather was fetched, and when and how its warnings were checked. */
export type WeatherStamps = Pick<WeatherSnapshot, 'turbineId' | 'fetchedAt'> &
  Omit<Warnings, 'items'>;
