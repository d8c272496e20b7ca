import { screen } from '@testing-library/react-native';

import { GALE_WARNING, warningsWith, type WeatherOptions } from '../fixtures/weather';
import { layOutCharts, tap } from '../phone/user';
import { openFavoriteWith, openTurbineWith } from '../phone/weather';

const GALE = { warnings: warningsWith(GALE_WARNING) };
const THAW: WeatherOptions = { always: { icing: 'possible' } };

const CASES: [string, WeatherOptions][] = [
  ['Wind warning', GALE],
  ['Icing likely', { warnings: warningsWith({ icing: 'likely' }) }],
  ['Icing possible', { warnings: warningsWith({ icing: 'possible' }) }],
  ['Thunderstorm warning', { warnings: warningsWith({ thunderstorm: true }) }],
  ['Advance notice', { warnings: warningsWith({ thunderstorm: true, advanceNotice: true }) }],
  ['Thunder from 07:00', { inHour: { 7: { thunder: true } } }],
  ['Above limit', { always: { gustHubMs: null, gustMs: null, windHubMs: 23 } }],
];

/** Matches a text that names the hazard and does not say "Below limit". */
const inPlaceOfBelowLimit = (hazard: string) => new RegExp(`^(?!.*Below limit).*${hazard}`);

async function openForecastWith(weather: WeatherOptions, view: string): Promise<void> {
  await openTurbineWith(weather);
  await tap('Forecast');
  await tap(view, 'radio');
}

test.each(CASES)('the wind panel says "%s" in place of "Below limit"', async (hazard, weather) => {
  await openTurbineWith(weather);

  expect(screen.getByTestId('wind-panel')).toHaveTextContent(inPlaceOfBelowLimit(hazard));
});

test.each(CASES)('a favorite says "%s" in place of "Below limit"', async (hazard, weather) => {
  await openFavoriteWith(weather);

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toHaveTextContent(
    inPlaceOfBelowLimit(hazard),
  );
});

describe('a wind warning', () => {
  test('is named in the wind panel, with its gust at the hub', async () => {
    await openTurbineWith(GALE);

    expect(screen.getByTestId('wind-panel')).toHaveTextContent(/Warning of gales · 26.5 m\/s/);
  });

  test('is the reason for a shorter window in Week', async () => {
    await openForecastWith(GALE, 'Week');

    expect(screen.getByRole('button', { name: /12–18 h only · Wind warning/ })).toBeVisible();
  });

  test('stands in the row for now', async () => {
    await openForecastWith(GALE, 'Hour');

    expect(screen.getByRole('listitem', { name: /^Now/ })).toHaveTextContent(/Wind warning/);
  });

  test('leaves the bars to the model', async () => {
    await openForecastWith(GALE, 'Hour');
    await layOutCharts();

    expect(screen.getAllByTestId('bar-below', { includeHiddenElements: true })).toHaveLength(24);
  });
});

describe('in a thaw the window stays, marked for ice', () => {
  test('in Week', async () => {
    await openForecastWith(THAW, 'Week');

    expect(screen.getByRole('button', { name: /till 18 h · Icing possible/ })).toBeVisible();
  });

  test('in Hour', async () => {
    await openForecastWith(THAW, 'Hour');

    expect(screen.getByTestId('work-windows')).toHaveTextContent(/Now–18:00.*Icing possible/);
  });

  test('in Favorites', async () => {
    await openFavoriteWith(THAW);

    expect(screen.getByRole('button', { name: /^Today/ })).toHaveTextContent(/Fri6–18Ice/);
  });
});

describe('a day with a missing hour', () => {
  const GAP = { always: { precipMm: 1 }, inHour: { 20: { precipMm: null, gustHubMs: null } } };

  test('has no sum of rain', async () => {
    await openForecastWith(GAP, 'Day');

    expect(screen.getByText('Precipitation').parent).toHaveTextContent('PrecipitationUnknown');
  });

  test('gives its highest gust as a lower bound', async () => {
    await openForecastWith(GAP, 'Day');

    expect(screen.getByText('≥9.4')).toBeVisible();
  });
});
