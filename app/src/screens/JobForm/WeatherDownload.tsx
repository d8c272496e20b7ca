import { useWeather } from '../../hooks/weather/useWeather';

/** A work window reads cached weather, and no prefetch covers a turbine before it has a job. */
export function WeatherDownload({ turbineId }: { turbineId: string }): null {
  useWeather(turbineId);

  return null;
}
