import { useWeather } from '../../hooks/weather/useWeather';

/**
 * Fetches the weather for the form's work window, because no prefetch covers a turbine before it has
 * a job. It is a component that draws nothing, so that the form can have one for each turbine.
 */
export function WeatherDownload({ turbineId }: { turbineId: string }): null {
  useWeather(turbineId);

  return null;
}
