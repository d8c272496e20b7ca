import { openApp, type TestPhone } from './TestPhone';
import { openTurbine } from './user';
import type { WeatherOptions } from '../fixtures/weather';

export async function openTurbineWith(weather: WeatherOptions): Promise<TestPhone> {
  const phone = await openApp();
  phone.server.weather = weather;
  await openTurbine();

  return phone;
}
