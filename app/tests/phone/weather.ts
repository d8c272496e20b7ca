import { aPhone, openApp, type TestPhone } from './TestPhone';
import { openTurbine, tap } from './user';
import { addFavorite } from '../../src/storage/work/favorites';
import { aTurbine } from '../fixtures/turbine';
import { MORNING, type WeatherOptions } from '../fixtures/weather';

export async function openTurbineWith(weather: WeatherOptions): Promise<TestPhone> {
  const phone = await openApp();
  phone.server.weather = weather;
  await openTurbine();

  return phone;
}

export async function openFavoriteWith(weather: WeatherOptions): Promise<void> {
  const phone = await aPhone();
  phone.server.weather = weather;
  await addFavorite(phone.databases.workDb, {
    turbine: aTurbine(),
    addedAt: MORNING.toISOString(),
  });
  await phone.openApp();
  await tap('Favorites', 'tab');
}
