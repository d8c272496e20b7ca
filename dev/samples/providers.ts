import { sampleGeocoder } from './address.ts';
import { sampleNews } from './news.ts';
import type { Scenario } from './scenarios.ts';
import { sampleWarnings } from './warnings.ts';
import { sampleWeather } from './weather.ts';
import type { Providers } from '../../server/src/buildServer.ts';

export function sampleProviders(now: () => Date, scenario: Scenario = 'changing'): Providers {
  const weather = sampleWeather(now, scenario);

  return {
    weather,
    warnings: sampleWarnings(weather, now, scenario),
    geocoder: sampleGeocoder,
    newsFeeds: [
      { url: 'https://example.org/feed', fetchItems: () => Promise.resolve(sampleNews(now())) },
    ],
  };
}
