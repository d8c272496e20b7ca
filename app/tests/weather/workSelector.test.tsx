import { screen } from '@testing-library/react-native';

import { tap, type } from '../phone/user';
import { openFavoriteWith, openTurbineWith } from '../phone/weather';

const LIGHT_WIND = { always: { windMs: 2, gustMs: 3, windHubMs: 3, gustHubMs: 5 } };

const tomorrow = () => screen.queryByRole('button', { name: /^Fri 8 Jan/ });
const card = () => screen.getByRole('button', { name: /^WEA 07/ });

async function choose(activity: string) {
  await tap(/^Activity/);
  await tap(activity, 'radio');
}

/** The gust of 9.4 m/s is then within the tower's limit, and above the rope's. */
async function openFavoriteWithRopeLimitOf8() {
  await openFavoriteWith({});
  await tap('Settings');
  await type('Rope or platform', '8');
  await tap('Back');
}

describe('Forecast', () => {
  async function openForecast(weather = {}) {
    await openTurbineWith(weather);
    await tap('Forecast');
  }

  test('starts on Tower and nacelle, and names its limit', async () => {
    await openForecast();

    expect(screen.getByText('Tower and nacelle, 12 m/s')).toBeVisible();
  });

  test('gives rope work no window above its own limit', async () => {
    await openFavoriteWithRopeLimitOf8();
    await tap(/^Today/);

    await choose('Rope or platform');

    expect(tomorrow()).toHaveAccessibleName(/No window/);
  });

  test('shows the gust at 10 m for work on the ground', async () => {
    await openForecast();

    await choose('On the ground');

    expect(tomorrow()).toHaveAccessibleName(/6\.3 m\/s/);
    expect(screen.getByText(/^At 10 m/)).toBeVisible();
  });

  test('shows no days for a crane lift without a limit', async () => {
    await openForecast(LIGHT_WIND);

    await choose('Crane lift');

    expect(tomorrow()).toBeNull();
  });

  test('gives a crane lift a window in daylight once its limit is typed', async () => {
    await openForecast(LIGHT_WIND);
    await choose('Crane lift');

    await type('Limit from the lift plan', '8,5');

    expect(tomorrow()).toHaveAccessibleName(/9–16 h/);
  });
});

describe('Favorites', () => {
  test('judges the wind now for the chosen activity', async () => {
    await openFavoriteWithRopeLimitOf8();

    await choose('Rope or platform');

    expect(card()).toHaveTextContent(/Above limit/);
  });

  test('keeps the windows of roof work to daylight', async () => {
    await openFavoriteWith(LIGHT_WIND);

    await choose('Nacelle roof');

    expect(screen.getByRole('button', { name: /^Today/ })).toHaveTextContent(/^Today9–16/);
  });

  test('gives a crane lift without a limit no all-clear', async () => {
    await openFavoriteWith(LIGHT_WIND);

    await choose('Crane lift');

    expect(card()).not.toHaveTextContent(/Below limit/);
  });

  test('opens the forecast on the chosen activity', async () => {
    await openFavoriteWithRopeLimitOf8();
    await choose('Rope or platform');

    await tap(/^Today/);

    expect(tomorrow()).toHaveAccessibleName(/No window/);
  });
});
