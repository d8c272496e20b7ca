import type { Conditions, WeatherSnapshot } from './weather.ts';

/** "Now" never looks calmer than the forecast for the hour that it falls in. */
export function noCalmerThan(hour: Conditions, snapshot: WeatherSnapshot): WeatherSnapshot {
  return {
    ...snapshot,
    gustMs: higher(snapshot.gustMs, hour.gustMs),
    gustHubMs: higher(snapshot.gustHubMs, hour.gustHubMs),
    thunder: hour.thunder === true || snapshot.thunder,
    icing: hour.icing === 'likely' ? 'likely' : snapshot.icing,
  };
}

function higher(first: number | null, second: number | null): number | null {
  if (first === null || second === null) return first ?? second;

  return Math.max(first, second);
}
