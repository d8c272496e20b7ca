import { sampleGeocoder } from './address.ts';
import { sampleNews } from './news.ts';
import type { Spell } from './spells.ts';
import { sampleWarnings } from './warnings.ts';
import { sampleWeather } from './weather.ts';
import type { Providers } from '../../server/src/buildServer.ts';

export function sampleProviders(now: () => Date, spell: Spell = 'changing'): Providers {
  const weather = sampleWeather(now, spell);

  return {
    weather,
    warnings: sampleWarnings(weather, now, spell),
    geocoder: sampleGeocoder,
    newsFeeds: [
      { url: 'https://example.org/feed', fetchItems: () => Promise.resolve(sampleNews(now())) },
    ],
  };
}
