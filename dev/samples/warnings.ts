import type { Warning } from '@turmlog/contract';
import { addHours } from 'date-fns/addHours';

import { startOfBerlinHour } from '../../server/src/weather/berlinHours.ts';
import type { WeatherProvider } from '../../server/src/weather/forecast.ts';
import { hasThunder } from '../../server/src/weather/thunder.ts';
import type { WarningsProvider } from '../../server/src/weather/warnings.ts';

const GALE_FROM_M_PER_S = 14;

type Wording = Pick<Warning, 'id' | 'thunderstorm' | 'de' | 'en'>;

const GALE: Wording = {
  id: 'gale',
  thunderstorm: false,
  de: {
    headline: 'WARNUNG vor STURMBÖEN',
    description: 'Böen um 70 km/h aus West.',
    instruction: 'Lose Teile sichern.',
  },
  en: {
    headline: 'WARNING of GALE-FORCE GUSTS',
    description: 'Westerly gusts of about 70 km/h.',
    instruction: 'Secure loose parts.',
  },
};

const THUNDER: Wording = {
  id: 'thunder',
  thunderstorm: true,
  de: {
    headline: 'WARNUNG vor GEWITTER',
    description: 'Von Westen ziehen Gewitter auf.',
    instruction: null,
  },
  en: {
    headline: 'WARNING of THUNDERSTORMS',
    description: 'Thunderstorms are nearing from the west.',
    instruction: null,
  },
};

/** Made-up warnings that fit the sample weather. */
export function sampleWarnings(weather: WeatherProvider, now: () => Date): WarningsProvider {
  return {
    name: 'Sample warnings',
    async fetchWarnings(place) {
      if (place.offshore) return 'notCovered';

      const { current } = await weather.fetchForecast(place);
      const wordings = [];
      if (hasThunder(current.weatherCodes)) wordings.push(THUNDER);
      if ((current.gust10Ms ?? 0) >= GALE_FROM_M_PER_S) wordings.push(GALE);

      const onset = new Date(startOfBerlinHour(now()));
      const span = { onset: onset.toISOString(), expires: addHours(onset, 3).toISOString() };
      return wordings.map((wording) => ({ ...wording, ...span, source: weather.source.name }));
    },
  };
}
