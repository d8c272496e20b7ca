import { sampleWarnings } from './warnings.ts';
import { sampleWeather, type Spell } from './weather.ts';
import type { Providers } from '../../server/src/buildServer.ts';

export function sampleProviders(now: () => Date, spell: Spell = 'changing'): Providers {
  const weather = sampleWeather(now, spell);

  return { weather, warnings: sampleWarnings(weather, now) };
}
