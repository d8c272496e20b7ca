import type { Providers } from '../buildServer.ts';
import type { Config } from '../config.ts';
import { brightSky } from './brightSky.ts';
import { openMeteo } from './openMeteo.ts';

export function liveProviders(config: Config): Providers {
  return { weather: openMeteo(config.openMeteo), warnings: brightSky(config.brightSky) };
}
