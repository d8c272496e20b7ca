import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { TestPhone } from './TestPhone';
import { settle, tap, type } from './user';
import { openJob } from './work';
import type { Signature } from '../../src/types/signature';

export const TECHNICIAN = 'Sina Signer';
export const CUSTOMER = 'Karl Kunde';

export async function drawStroke(role: Signature['role']): Promise<void> {
  await act(() =>
    fireGestureHandler(getByGestureTestId(`sign-${role}`), [
      { state: State.BEGAN, x: 100, y: 100 },
      { state: State.ACTIVE, x: 110, y: 110 },
      { state: State.ACTIVE, x: 200, y: 150 },
      { state: State.END, x: 200, y: 150 },
    ]),
  );
  await settle();
}

/** Opens Finish job on a subscriber's phone, and signs as the technician. */
export async function openAndSign(): Promise<TestPhone> {
  const phone = await openJob();
  await tap('Finish job');
  await type('Technician’s name', TECHNICIAN);
  await drawStroke('technician');

  return phone;
}

export async function signAsCustomer(): Promise<void> {
  await tap('Signs', 'radio');
  await type('Signer’s name', CUSTOMER);
  await drawStroke('customer');
}

export function lastPdf({ sharing, files }: TestPhone): string {
  return files.read([...sharing.previewed, ...sharing.shared].at(-1) ?? '').toString();
}
