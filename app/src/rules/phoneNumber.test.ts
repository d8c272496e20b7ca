import { toDialableNumber } from './phoneNumber';

test.each([
  '+49 421 123450',
  '0421/123 45-0',
  '+49 (0)421 123450',
  '+ 49 ( 421) 123450',
  '0049 421 123450',
  '49 421 123450',
  'Leitwarte: 0421 123450 (24h)',
  '(0421) 123450',
  '(0421) 12345 0',
  '(0421)\u202f12345\u20110',
  '+49/421/123450',
  '0049/(0)421/12345-0',
  '\u202a+49 421 123450\u202c',
])('%s is dialled as +49421123450', (written) => {
  expect(toDialableNumber(written)).toBe('+49421123450');
});

test.each(['ask at the desk', '*21#', '3059012', '0421 123450 24h', '0421 12345 / 67890', ''])(
  '%j is not dialled',
  (written) => {
    expect(toDialableNumber(written)).toBeNull();
  },
);

test.each([
  ['(04941) 927 0', '+4949419270'],
  ['+49/5335/12345', '+49533512345'],
  ['04941 - 927 - 111', '+494941927111'],
  ['+49-4941-927-111', '+494941927111'],
  ['+45 97 30 00 00', '+4597300000'],
])('%s is dialled as %s', (written, number) => {
  expect(toDialableNumber(written)).toBe(number);
});

test.each([
  '04941 927-111 -112',
  '04941 927-11 –12',
  '04941 927-111-112',
  '04941 927-111/-112',
  '+49/4941/92711/12',
  '040 1234 040 5678',
  '040 1234-111-112',
  '040 1234-111 - 112',
  '+49401234-111-112',
  '040-123411 -12',
  '04941 927-11 - 12',
  '0421 1234-0 (-12)',
  '0421 1234-11 (12)',
  '0421 1234 (Tag) 567 (Nacht)',
  '0421 12345 Fax: 0421 12346',
])('the two numbers in %s are not dialled as one', (written) => {
  expect(toDialableNumber(written)).toBeNull();
});

test.each([
  'Leitwarte (24h) 04941 9270',
  'Leitwarte (24/7): (04941) 9270',
  '24h: 04941 9270',
  'Leitwarte 2: 04941 9270',
  'WEA 07: 04941 9270',
  '04941 9270 Leitwarte',
  '04941 9270 - Leitwarte Süd (24/7)',
])('the label in %j makes no difference', (written) => {
  expect(toDialableNumber(written)).toBe('+4949419270');
});
