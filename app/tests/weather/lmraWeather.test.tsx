import { screen } from '@testing-library/react-native';

import { palettes } from '../../src/theme/palettes';
import { anLmra, aReading } from '../fixtures/lmra';
import { aWeather, GALE_WARNING, warningsWith, type WeatherOptions } from '../fixtures/weather';
import { answerYes, confirmAndSubmit, startLmra } from '../phone/crew';
import type { TestPhone } from '../phone/TestPhone';
import { openTurbine, tap, type, waitMinutes } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob, storeWork } from '../phone/work';

const GUSTY = anLmra({ reading: aReading('18.5') });

async function startLmraIn(weather: WeatherOptions): Promise<TestPhone> {
  const phone = await aPhoneWithJob();
  phone.server.weather = weather;
  await phone.openApp();
  await goToJob();
  await startLmra();

  return phone;
}

test('a wind warning is named as the reason for a stop', async () => {
  await startLmraIn({ warnings: warningsWith(GALE_WARNING) });

  expect(screen.getByText(/^Stop: Warning of gales: 26.5 m\/s/)).toBeVisible();
});

test('the record of a go names the warning that its reading overruled', async () => {
  const weather = aWeather({ warnings: warningsWith(GALE_WARNING) });
  await openJob({ lmras: [anLmra({ reading: aReading('7', 'turbine', 'Summits') }, { weather })] });

  await tap(/No reason to stop/);

  expect(screen.getByText(/Wind warning \(Warning of gales/)).toBeVisible();
});

test('a go before a thunderstorm says when that comes', async () => {
  await startLmraIn({ inHour: { 7: { thunder: true } } });

  await answerYes();
  await confirmAndSubmit();

  expect(screen.getByTestId('lmra-banner')).toHaveTextContent(
    /No reason to stop.*Thunder from 07:00/,
  );
});

describe('near the limit the form', () => {
  beforeEach(() => startLmraIn({ always: { gustHubMs: 10.8 } }));

  test('opens the reading', () => {
    expect(screen.getByLabelText('Measured gust')).toBeVisible();
  });

  test('says that the anemometer decides', () => {
    expect(screen.getByText(/the turbine’s anemometer decides/)).toBeVisible();
  });
});

test('a warning that could not be cached still stops work when the form is submitted', async () => {
  const phone = await startLmraIn({});
  await answerYes();
  jest.spyOn(phone.databases.directoryDb, 'transaction').mockRejectedValue(new Error('Disk full'));
  phone.server.weather = { warnings: warningsWith({ thunderstorm: true }) };

  await tap('Refresh weather');
  await confirmAndSubmit();

  expect(screen.getByTestId('lmra-banner')).toHaveTextContent(/thunderstorm warning is in force/);
});

test('a reading above the limit can be locked with no question answered', async () => {
  await startLmraIn({});

  await tap('Enter a measured gust');
  await type('Measured gust', '18,5');
  await tap('Turbine', 'radio');
  await confirmAndSubmit();

  expect(screen.getByTestId('lmra-banner')).toHaveTextContent(/Do not start work/);
});

describe('after a stop for a reading in another job at the turbine', () => {
  beforeEach(async () => {
    const phone = await aPhoneWithJob();
    await storeWork(phone, { job: { id: 'job-2', title: 'Oil change' }, lmras: [GUSTY] });
    await phone.openApp();
  });

  test('a new LMRA is a stop', async () => {
    await goToJob();

    await startLmra();

    expect(screen.getByText(/^Stop: Gust 18.5 m\/s, measured at 06:00/)).toBeVisible();
  });

  test('the job shows that stop', async () => {
    await goToJob();

    expect(screen.getByText(/stop at 06:00 · Tower and nacelle · in another job/)).toBeVisible();
  });

  test('the turbine is not below the limit', async () => {
    await openTurbine();

    expect(screen.getByTestId('wind-panel')).toHaveTextContent(/Measured above limit/);
  });
});

describe('after stops for rope and roof and a go on the ground', () => {
  const BOTH_STOPS = /stop at 06:00 · Rope or platform.*stop at 06:00 · Nacelle roof/;

  beforeEach(() =>
    openJob({
      lmras: [
        anLmra({ activity: 'rope', answers: { ice: 'no' } }),
        anLmra({ activity: 'roof', answers: { ice: 'no' } }),
        anLmra({ activity: 'ground' }),
      ],
    }),
  );

  test('the job names both stops beside the go', () => {
    expect(screen.getByRole('button', { name: /No reason to stop/ })).toHaveTextContent(BOTH_STOPS);
  });

  test('a new form names both stops', async () => {
    await tap('New LMRA');

    expect(screen.getAllByText(/There was a stop/)).toHaveLength(2);
  });

  test('the job’s row is a caution', async () => {
    await tap('Back');

    expect(screen.getByText(/There was a stop/)).toHaveStyle({ color: palettes.light.caution });
  });
});

test('a go in calm weather is green in the job’s row', async () => {
  await openJob({ lmras: [anLmra()] });

  await tap('Back');

  expect(screen.getByText(/No reason to stop/)).toHaveStyle({ color: palettes.light.go });
});

test('a go turns to a caution once the weather has turned', async () => {
  const phone = await openJob({ lmras: [anLmra()] });

  phone.server.weather = { always: { thunder: true } };
  await waitMinutes(31);

  expect(screen.getByTestId('lmra-result')).toHaveTextContent(/The weather has turned.*Thunder/);
});
