import { screen } from '@testing-library/react-native';

import { aTurbine, PLANNED_VESTAS } from '../fixtures/turbine';
import { openApp } from '../phone/TestPhone';
import { search, tap } from '../phone/user';

const shownTurbines = () =>
  ['WEA 07', 'WKA 2'].filter((name) =>
    screen.queryByRole('button', { name: new RegExp(`^${name}`) }),
  );

async function chooseVestas() {
  await tap('Manufacturers');
  await tap(/Vestas/, 'checkbox');
}

beforeEach(async () => {
  await openApp([aTurbine(), PLANNED_VESTAS]);
});

test('"Planned" leaves only planned markers on the map', async () => {
  await tap('Planned', 'radio');

  expect(shownTurbines()).toEqual(['WKA 2']);
});

test('"Planned", set on the map, leaves only planned results in the search', async () => {
  await tap('Planned', 'radio');

  await search('windpark');

  expect(shownTurbines()).toEqual(['WKA 2']);
});

test('"Both" brings all markers back', async () => {
  await tap('Planned', 'radio');

  await tap('Both', 'radio');

  expect(shownTurbines()).toEqual(['WEA 07', 'WKA 2']);
});

test('choosing a manufacturer leaves only its turbines in the list', async () => {
  await search('windpark');

  await chooseVestas();
  await tap('Show 1 turbine');

  expect(shownTurbines()).toEqual(['WKA 2']);
});

test('Reset chooses all manufacturers again', async () => {
  await chooseVestas();

  await tap('Reset');

  expect(screen.getByRole('button', { name: 'Show 2 turbines' })).toBeVisible();
});

test('the list says how many matches the filters hide', async () => {
  await tap('Planned', 'radio');

  await search('nordfeld');

  expect(screen.getByText('Filters hide 1 match')).toBeVisible();
});

test('"Clear filters" shows the hidden matches', async () => {
  await tap('Planned', 'radio');
  await search('nordfeld');

  await tap('Clear filters');

  expect(shownTurbines()).toEqual(['WEA 07']);
});
