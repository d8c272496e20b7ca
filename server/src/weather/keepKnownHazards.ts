import type { Forecast } from './forecast.ts';
import type { WarningsCheck } from './warnings.ts';

/** Adds an older forecast's weather codes to one that came without ICON, so known thunder stays known. */
export function withOlderCodes(forecast: Forecast, older: Forecast): Forecast {
  const olderCodes = new Map(older.hours.map((hour) => [hour.startsAt, hour.weatherCodes]));
  const hours = forecast.hours.map((hour) => ({
    ...hour,
    weatherCodes: [...new Set(hour.weatherCodes.concat(olderCodes.get(hour.startsAt) ?? []))],
  }));

  return { ...forecast, hours };
}

/** Adds older warnings to a check that could not read every alert, since that alert may be one of them. */
export function withOlderWarnings(check: WarningsCheck, older: WarningsCheck): WarningsCheck {
  const added = check.items.filter((item) => !older.items.some(({ id }) => id === item.id));

  return { ...check, items: [...older.items, ...added] };
}
