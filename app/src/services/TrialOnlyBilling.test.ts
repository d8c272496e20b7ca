import { TrialOnlyBilling } from './TrialOnlyBilling';
import { memoryPreferences } from '../../tests/phone/memoryPreferences';

/** Starts a trial on 31 January, and returns the billing of an app that is started on the given day. */
async function trialSeenOn(day: string): Promise<TrialOnlyBilling> {
  const preferences = memoryPreferences();
  await new TrialOnlyBilling(preferences, () => new Date('2027-01-31T10:00Z')).startTrial();

  return new TrialOnlyBilling(preferences, () => new Date(day));
}

test('there is no trial until the user starts it', async () => {
  const billing = new TrialOnlyBilling(memoryPreferences(), () => new Date());

  expect((await billing.getEntitlement()).status).toBe('none');
});

test('a trial from 31 January ends on the last day of February', async () => {
  const billing = await trialSeenOn('2027-02-10');

  expect(await billing.getEntitlement()).toEqual({
    status: 'trial',
    trialEndsAt: '2027-02-28T10:00:00.000Z',
  });
});

test('a trial cannot be started a second time', async () => {
  const billing = await trialSeenOn('2027-03-01');

  expect((await billing.startTrial()).status).toBe('expired');
});
