import { screen } from '@testing-library/react-native';

import { anLmra } from '../fixtures/lmra';
import { tap, type } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob } from '../phone/work';

const wind = () => screen.getByTestId('job-wind');
const shownPhotos = () => screen.getAllByRole('button', { name: /^Photo \d/ });

describe('in gusts of 9.4 m/s at the hub', () => {
  test('a job without an activity is below the tower’s limit', async () => {
    await openJob();

    expect(wind()).toHaveTextContent(/9\.4.*Below limit.*Tower and nacelle.*Limit 12 m\/s/);
  });

  test('a lift that is planned for 9 m/s is above its limit', async () => {
    await openJob({ job: { activity: 'crane', liftLimitMs: 9 } });

    expect(wind()).toHaveTextContent(/Above limit/);
  });

  test('a lift without a limit gets no all-clear', async () => {
    await openJob({ job: { activity: 'crane' } });

    expect(wind()).toHaveTextContent(/Wind not judged.*Limit missing/);
  });
});

test('the wind opens the forecast for the job’s activity and limit', async () => {
  await openJob({ job: { activity: 'crane', liftLimitMs: 8.5 } });

  await tap(/Gust at hub/);

  expect(screen.getByText('Crane lift, 8.5 m/s')).toBeVisible();
});

test('without a signal or cached weather, the job says that the wind is unknown', async () => {
  const phone = await aPhoneWithJob();
  await phone.setSignal('none');
  await phone.openApp();

  await goToJob();

  expect(screen.getByText(/The wind is unknown/)).toBeVisible();
});

test('Navigate hands the turbine’s position to the maps app', async () => {
  const phone = await openJob();

  await tap('Navigate');

  expect(phone.links.openDirections).toHaveBeenCalledWith({ lat: 53.91, lon: 9.1201 });
});

test('a control room’s number that is noted from the job can be called there', async () => {
  const phone = await openJob();
  await tap('Add control room');
  await type('Control room’s number', '040/66969-210');
  await tap('Done');

  await tap('Call control room');

  expect(phone.links.dial).toHaveBeenCalledWith('+494066969210');
});

test('an LMRA’s result names its crew', async () => {
  await openJob({ lmras: [anLmra()] });

  expect(screen.getByText('Jana Brandt, Murat Yilmaz')).toBeVisible();
});

describe('of eight photos', () => {
  const photos = Array.from({ length: 8 }, () => ({}));

  test('the first six are shown', async () => {
    await openJob({ photos });

    expect(shownPhotos()).toHaveLength(6);
  });

  test('"All 8" shows the rest', async () => {
    await openJob({ photos });

    await tap('All 8');

    expect(shownPhotos()).toHaveLength(8);
  });

  test('none hides a ninth that was just taken', async () => {
    await openJob({ photos });

    await tap('Camera');

    expect(shownPhotos()).toHaveLength(9);
  });
});
