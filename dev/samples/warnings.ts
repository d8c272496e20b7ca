import type { Warning } from '@turmlog/contract';
import { addHours } from 'date-fns/addHours';

import type { Scenario } from './scenarios.ts';
import { startOfBerlinHour } from '../../server/src/weather/berlinHours.ts';
import type { WeatherProvider } from '../../server/src/weather/forecast.ts';
import { hasThunder } from '../../server/src/weather/thunder.ts';
import type { WarningsProvider } from '../../server/src/weather/warnings.ts';

const GALE_MIN_GUST_MS = 18;
const WARNING_HOURS = 3;
const ADVANCE_NOTICE_HOURS = 12;

type Event = Omit<Warning, 'source' | 'onset' | 'expires'>;

const NO_HAZARD = { advanceNotice: false, thunderstorm: false, minGustMs: null, icing: null };

function warningTexts(headline: string, description: string, instruction: string | null = null) {
  return { headline, description, instruction };
}

const GALE: Event = {
  ...NO_HAZARD,
  id: 'gale',
  minGustMs: GALE_MIN_GUST_MS,
  de: warningTexts('WARNUNG vor STURMBÖEN', 'Böen um 70 km/h aus West.', 'Lose Teile sichern.'),
  en: warningTexts(
    'WARNING of GALE-FORCE GUSTS',
    'Westerly gusts of about 70 km/h.',
    'Secure loose parts.',
  ),
};

const HURRICANE: Event = {
  ...NO_HAZARD,
  id: 'hurricane',
  minGustMs: 33,
  de: warningTexts(
    'UNWETTERWARNUNG vor ORKANBÖEN',
    'Böen um 130 km/h aus West.',
    'Im Haus bleiben.',
  ),
  en: warningTexts(
    'SEVERE WARNING of HURRICANE-FORCE GUSTS',
    'Westerly gusts of about 130 km/h.',
    'Stay indoors.',
  ),
};

const BLACK_ICE: Event = {
  ...NO_HAZARD,
  id: 'black-ice',
  icing: 'likely',
  de: warningTexts('UNWETTERWARNUNG vor GLATTEIS', 'Regen gefriert am Boden.'),
  en: warningTexts('SEVERE WARNING of BLACK ICE', 'Rain freezes on the ground.'),
};

const SLIPPERY: Event = {
  ...NO_HAZARD,
  id: 'slippery',
  icing: 'possible',
  de: warningTexts('WARNUNG vor GLÄTTE', 'Nasse Wege können überfrieren.'),
  en: warningTexts('WARNING of ICY SURFACES', 'Wet tracks may freeze over.'),
};

const THUNDER: Event = {
  ...NO_HAZARD,
  id: 'thunder',
  thunderstorm: true,
  de: warningTexts('WARNUNG vor GEWITTER', 'Von Westen ziehen Gewitter auf.'),
  en: warningTexts('WARNING of THUNDERSTORMS', 'Thunderstorms are nearing from the west.'),
};

const THUNDER_NOTICE: Event = {
  ...THUNDER,
  id: 'thunder-notice',
  advanceNotice: true,
  de: warningTexts('VORABINFORMATION SCHWERES GEWITTER', 'Örtlich sind schwere Gewitter möglich.'),
  en: warningTexts(
    'ADVANCE NOTICE of SEVERE THUNDERSTORMS',
    'Severe thunderstorms may form locally.',
  ),
};

const SCENARIO_EVENTS: Partial<Record<Scenario, Event>> = {
  'gale-warning': GALE,
  'hurricane-warning': HURRICANE,
  'black-ice': BLACK_ICE,
  slippery: SLIPPERY,
  'thunder-warning': THUNDER,
  'advance-notice': THUNDER_NOTICE,
};

/** Makes up the scenario's own warning, and the warnings that fit the sample weather. */
export function sampleWarnings(
  weather: WeatherProvider,
  now: () => Date,
  scenario: Scenario,
): WarningsProvider {
  function fromThisHour(event: Event): Warning {
    const onset = new Date(startOfBerlinHour(now()));
    const expires = addHours(onset, event.advanceNotice ? ADVANCE_NOTICE_HOURS : WARNING_HOURS);

    return {
      ...event,
      source: weather.source.name,
      onset: onset.toISOString(),
      expires: expires.toISOString(),
    };
  }

  return {
    name: 'Sample warnings',
    async fetchWarnings(place) {
      if (place.offshore) return { status: 'notCovered', items: [] };

      const { current } = await weather.fetchForecast(place);
      const events = SCENARIO_EVENTS[scenario] ? [SCENARIO_EVENTS[scenario]] : [];
      if (hasThunder(current)) events.push(THUNDER);
      if ((current.gust10Ms ?? 0) >= GALE_MIN_GUST_MS) events.push(GALE);

      return { status: 'checked', items: events.map(fromThisHour) };
    },
  };
}
