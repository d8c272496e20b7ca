import type { Providers } from '../../server/src/buildServer.ts';
import { sampleWeather } from './weather.ts';

export function sampleProviders(now: () => Date): Providers {
  return { weather: sampleWeather(now) };
}
