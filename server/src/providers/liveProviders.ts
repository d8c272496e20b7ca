import type { Providers } from '../buildServer.ts';
import type { Config } from '../config.ts';
import { brightSky } from './brightSky.ts';
import { newsFeed } from './newsFeed.ts';
import { openMeteo } from './openMeteo.ts';
import { photon } from './photon.ts';

export function liveProviders(config: Config): Providers {
  return {
    weather: openMeteo(config.openMeteo),
    warnings: brightSky(config.brightSky),
    geocoder: config.photonUrl ? photon(config.photonUrl) : null,
    newsFeeds: config.newsFeedUrls.map((url) => newsFeed({ url })),
  };
}
