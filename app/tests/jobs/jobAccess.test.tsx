import { screen } from '@testing-library/react-native';

import type { EntitlementStatus } from '../../src/types/billing';
import { anLmra } from '../fixtures/lmra';
import { answerQuestion, confirmAndSubmit, startLmra } from '../phone/crew';
import type { TestPhone } from '../phone/TestPhone';
import { tap } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob } from '../phone/work';

async function openJobAs(status: EntitlementStatus) {
  const phone = await aPhoneWithJob({ lmras: [anLmra()] });
  phone.billing.setStatus(status);
  await phone.openApp();
  await goToJob();

  return phone;
}

async function expire(phone: TestPhone): Promise<void> {
  phone.billing.setStatus('expired');
  await phone.restartApp();
  await goToJob();
}

describe.each(['none', 'expired'] as const)('with the entitlement "%s"', (status) => {
  test.each([
    ['New LMRA', 'An LMRA before every job.'],
    ['Create PDF', 'Reports, ready to send.'],
  ])('%s opens a paywall that names it', async (button, headline) => {
    await openJobAs(status);

    await tap(button);

    expect(screen.getByText(headline)).toBeVisible();
  });

  test('an LMRA can be read', async () => {
    await openJobAs(status);

    await tap(/No reason to stop found/);

    expect(screen.getByText(/Are we at the right turbine/)).toBeVisible();
  });

  test('a photo can be added', async () => {
    await openJobAs(status);

    await tap('Camera');

    expect(screen.getByText('1 of 50')).toBeVisible();
  });
});

test('the paywall of Create PDF tells an expired user where the export is', async () => {
  await openJobAs('expired');

  await tap('Create PDF');

  expect(screen.getByText(/In Settings, tap “Export all jobs as PDFs”/)).toBeVisible();
});

test('the paywall promises no export to someone who never subscribed', async () => {
  await openJobAs('none');

  await tap('Create PDF');

  expect(screen.queryByText(/Export all jobs/)).toBeNull();
});

test('the export opens the paywall for someone who never subscribed', async () => {
  await openJobAs('none');
  await tap('Back');
  await tap('Settings');

  await tap(/^Export all/);

  expect(screen.getByText('All your jobs as PDFs.')).toBeVisible();
});

test('an LMRA that was started can be finished after the subscription ends', async () => {
  const phone = await openJob();
  await startLmra();
  await expire(phone);

  await tap('Continue LMRA');
  await answerQuestion(1, 'No');
  await confirmAndSubmit();

  expect(screen.getByText(/^Locked/)).toBeVisible();
});

test('an earlier PDF can be shared after the subscription ends', async () => {
  const phone = await openJob();
  await tap('Create PDF');
  await expire(phone);

  await tap(/PDF report/);
  await tap('Share PDF');

  expect(phone.sharing.shared).toHaveLength(1);
});
