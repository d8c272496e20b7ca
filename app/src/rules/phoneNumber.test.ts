import { dialable } from './phoneNumber';

test.each([
  '+49 421 123450',
  '0421/123 45-0',
  '+49 (0)421 123450',
  '+ 49 ( 421) 123450',
  '0049 421 123450',
  '49 421 123450',
  'Leitwarte: 0421 123450 (24h)',
  '(0421) 123450',
  '\u202a+49 421 123450\u202c',
])('%s is dialled as +49421123450', (written) => {
  expect(dialable(written)).toBe('+49421123450');
});

test.each(['ask at the desk', '*21#', '3059012', '0421 123450 24h', '0421 12345 / 67890', ''])(
  '%j is not dialled',
  (written) => {
    expect(dialable(written)).toBeNull();
  },
);
