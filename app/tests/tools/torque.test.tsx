import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { aPhone, openApp } from '../phone/TestPhone';
import { goToTorque, openTorque } from '../phone/torque';
import { tap, type } from '../phone/user';

const TORQUE = 'Torque to convert';
const REQUIRED = 'Required torque at the bolt';

describe('100 Nm', () => {
  beforeEach(async () => {
    await openTorque('Convert');
    await type(TORQUE, '100');
  });

  test('is 73.8 ft·lbf', () => {
    expect(screen.getByLabelText('That is: 73.8 ft·lbf')).toBeVisible();
  });

  test('is set as 83.3 Nm with L 500 and E 100', async () => {
    await tap('Extension', 'radio');
    await type('Wrench length L', '500');
    await type('Extension E', '100');

    expect(screen.getByLabelText('Set wrench to: 83.3 Nm')).toBeVisible();
  });
});

describe('converting', () => {
  test.each([
    ['10000', '7375.6'],
    ['1.250,5', '922.3'],
    ['0,01', '< 0.1'],
  ])('%s Nm is %s ft·lbf', async (typed, result) => {
    await openTorque('Convert');

    await type(TORQUE, typed);

    expect(screen.getByLabelText(`That is: ${result} ft·lbf`)).toBeVisible();
  });

  test('the other two units show as well', async () => {
    await openTorque('Convert');

    await type(TORQUE, '100');

    expect(screen.getByText('885.1 in·lbf')).toBeVisible();
    expect(screen.getByText('10.2 kgf·m')).toBeVisible();
  });

  test('another unit is converted to Nm', async () => {
    await openTorque('Convert');
    await type(TORQUE, '100');

    await tap('kgf·m', 'radio');

    expect(screen.getByLabelText('That is: 980.7 Nm')).toBeVisible();
  });

  test.each([
    ['1.250', /^Do you mean 1\.25 or 1250\?/],
    ['10.000', /^Do you mean 10 or 10000\?/],
    ['12abc', 'This is not a number.'],
    ['-5', 'Enter a number greater than 0.'],
    ['0', 'Enter a number greater than 0.'],
  ])('%s gets an error in place of the old result', async (typed, error) => {
    await openTorque('Convert');
    await type(TORQUE, '100');

    await type(TORQUE, typed);

    expect(screen.getByText(error)).toBeVisible();
    expect(screen.getByLabelText('That is: – ft·lbf')).toBeVisible();
  });

  test('a German result has a comma and no thousands separator', async () => {
    const phone = await aPhone();
    phone.language = 'de';
    await phone.openApp();
    await tap('Werkzeug', 'tab');
    await tap('Drehmomentrechner');

    await type('Drehmoment umrechnen', '10000');

    expect(screen.getByText('7375,6')).toBeVisible();
  });

  test('it needs no signal', async () => {
    const phone = await openApp();
    await phone.setSignal('none');
    await goToTorque('Convert');

    await type(TORQUE, '100');

    expect(screen.getByText('73.8')).toBeVisible();
  });
});

describe('with an extension', () => {
  async function fillIn() {
    await openTorque('Extension');
    await type(REQUIRED, '100');
    await type('Wrench length L', '500');
    await type('Extension E', '100');
  }

  test.each([
    ['', '83.3'],
    ['0', '83.3'],
    ['45', '87.6'],
    ['90', '100.0'],
  ])('100 Nm with L 500 and E 100 at an angle of %j is set as %s Nm', async (angle, setting) => {
    await fillIn();

    await type('Angle', angle);

    expect(screen.getByLabelText(`Set wrench to: ${setting} Nm`)).toBeVisible();
  });

  test.each([
    ['Angle', '91', 'Enter a number from 0 to 90.'],
    ['Wrench length L', '0', 'Enter a number greater than 0.'],
    ['Extension E', '1e3', 'This is not a number.'],
  ])('%s as %s gets an error and no setting', async (field, typed, error) => {
    await fillIn();

    await type(field, typed);

    expect(screen.getByText(error)).toBeVisible();
    expect(screen.getByLabelText('Set wrench to: – Nm')).toBeVisible();
  });

  test('a length that looks like centimetres gets a question', async () => {
    await fillIn();

    await type('Wrench length L', '50');

    expect(screen.getByText(/Are L and E in millimetres\?$/)).toBeVisible();
  });

  test('the entries are still there after leaving the screen', async () => {
    await fillIn();

    await tap('Back');
    await tap('Torque converter');

    expect(screen.getByLabelText('Set wrench to: 83.3 Nm')).toBeVisible();
  });

  test('an open keyboard carries the result', async () => {
    const open = { ...KeyboardController.state(), isVisible: true };

    await jest.mocked(useKeyboardState).withImplementation((select) => select?.(open), fillIn);

    expect(screen.getByText('83.3 Nm')).toBeVisible();
  });
});

test.each(['25', '25:1', '1 : 25'])(
  '2800 Nm through a multiplier of %s is set as 112.0 Nm',
  async (ratio) => {
    await openTorque('Multiplier');

    await type(REQUIRED, '2800');
    await type('Torque ratio', ratio);

    expect(screen.getByLabelText('Set wrench to: 112.0 Nm')).toBeVisible();
  },
);
