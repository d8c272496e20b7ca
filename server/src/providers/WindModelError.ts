import { ProviderError } from './ProviderError.ts';
import type { Forecast } from '../weather/forecast.ts';

/** The model that gives the wind failed, but ICON responded, and its codes may hold a hazard. */
export class WindModelError extends ProviderError {
  readonly iconForecast: Forecast;

  constructor(message: string, iconForecast: Forecast) {
    super(message);
    this.iconForecast = iconForecast;
  }
}
