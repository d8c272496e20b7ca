import { screen } from '@testing-library/react-native';

import { aJob } from '../fixtures/job';
import {
  CUSTOMER,
  drawStroke,
  lastPdf,
  openAndSign,
  signAsCustomer,
  TECHNICIAN,
} from '../phone/signing';
import type { TestPhone } from '../phone/TestPhone';
import { tap, type } from '../phone/user';
import { failWrites } from '../phone/work';

test('finishing makes a PDF with both signatures', async () => {
  const phone = await openAndSign();
  await signAsCustomer();

  await tap('Finish and create PDF');

  expect(lastPdf(phone)).toContain(TECHNICIAN);
  expect(lastPdf(phone)).toContain(CUSTOMER);
});

test('the PDF says that the customer was not on site', async () => {
  const phone = await openAndSign();
  await tap('Customer not on site', 'radio');

  await tap('Finish and create PDF');

  expect(lastPdf(phone)).toContain('Customer not on site');
});

test('a change between the two signatures outdates only the first', async () => {
  const phone = await openAndSign();
  await tap('Stopped', 'radio');
  await signAsCustomer();

  await tap('Finish and create PDF');

  expect(lastPdf(phone)).not.toContain(TECHNICIAN);
  expect(lastPdf(phone)).toContain(CUSTOMER);
});

test('a changed job says that its signature is not printed', async () => {
  await openAndSign();
  await tap('Back');

  await type('Notes', 'Two more hours');

  expect(screen.getByText(/The technician’s signature is no longer printed/)).toBeVisible();
});

test('a changed job can be signed again', async () => {
  const phone = await openAndSign();
  await tap('Back');
  await type('Notes', 'Two more hours');

  await tap('Sign again');
  await drawStroke('technician');
  await tap('Finish and create PDF');

  expect(lastPdf(phone)).toContain(TECHNICIAN);
});

test('old strokes do not come back under a new name', async () => {
  await openAndSign();
  await tap('Stopped', 'radio');
  await type('Technician’s name', 'Someone Else');

  await tap('Stopped', 'radio');

  expect(screen.getByLabelText('Technician’s name')).toHaveDisplayValue(TECHNICIAN);
});

test('a note that is only on the screen is printed without the signature', async () => {
  const phone = await openAndSign();
  await tap('Back');
  const allowWrites = failWrites(phone);
  await type('Notes', 'Two more hours');
  allowWrites();

  await tap('Create PDF');

  expect(lastPdf(phone)).toContain('Two more hours');
  expect(lastPdf(phone)).not.toContain(TECHNICIAN);
});

test('a job says that a signature without a name is not printed', async () => {
  await openAndSign();
  await type('Technician’s name', '');

  await tap('Back');

  expect(screen.getByText('A signature has no name, and is not printed.')).toBeVisible();
});

describe('Send PDFs', () => {
  async function signAndChange(): Promise<TestPhone> {
    const phone = await openAndSign();
    await tap('Back');
    await type('Notes', 'Two more hours');

    return phone;
  }

  async function sendFromList(): Promise<void> {
    await tap('Back');
    await tap('Select');
    await tap(new RegExp(aJob().title), 'checkbox');
    await tap('Send PDFs');
  }

  test('asks nothing about a job whose signature is valid', async () => {
    const phone = await openAndSign();
    await tap('Back');

    await sendFromList();

    expect(phone.dialogs.shown).toEqual([]);
    expect(lastPdf(phone)).toContain(TECHNICIAN);
  });

  test('names a job that changed after signing', async () => {
    const phone = await signAndChange();

    await sendFromList();

    expect(phone.dialogs.shown).toEqual([expect.stringContaining(aJob().title)]);
  });

  test('does not send a changed job if the user cancels', async () => {
    const phone = await signAndChange();
    phone.dialogs.userConfirms = false;

    await sendFromList();

    expect(phone.sharing.shared).toEqual([]);
  });

  test('prints a changed job without its signature if the user agrees', async () => {
    const phone = await signAndChange();

    await sendFromList();

    expect(lastPdf(phone)).toContain('Two more hours');
    expect(lastPdf(phone)).not.toContain(TECHNICIAN);
  });
});
